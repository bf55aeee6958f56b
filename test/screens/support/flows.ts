import { fireEvent, screen } from '@testing-library/react-native';
import { serializeBackup } from '../../../src/modules/backup/backupFile';
import { createFakeDatabase } from '../../fakes/fakeDatabase';
import { createPickedFile } from '../../fakes/fakeServices';
import { advanceTime, press } from '../../support/actions';
import { createWardrobeDatabase, launchApp } from '../../support/renderApp';
import { openItem } from '../../support/wardrobeActions';
import { COAT, createSnapshot } from '../../support/wardrobeFixture';

export const TOAST_DURATION_MS = 5000;
export const SAVE_FAILED = "Couldn't save, try again";

export async function pressEach(...labels) {
  for (const label of labels) {
    await press(label);
  }
}

/** Returns the screen reader's labels that match `pattern`, from top to bottom. */
export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Returns the title of the screen in front. */
export function getScreenTitle() {
  return screen.getAllByRole('heading')[0].props.children;
}

export async function editItem(name) {
  await openItem(name);
  await press('Edit');
}

/** A row's text can hold the same category, so the chip is found by its role. */
export async function selectCategory(label) {
  fireEvent.press(screen.getByRole('radio', { name: label }));
  await advanceTime();
}

/** Ticks or unticks the rows of an item checklist. */
export async function toggleItems(...names) {
  await pressEach(...names.map(name => new RegExp(`^${name} · `)));
}

export async function openOutfit(name) {
  await pressEach('Outfits', new RegExp(`^${name} · `));
}

export function createBackupText(wardrobe) {
  return serializeBackup({ createdAt: '2027-01-10T12:00:00.000Z', ...createSnapshot(wardrobe) });
}

/** Presses "Restore a backup" and picks a file that holds `text`. Returns that file. */
export async function chooseBackup({ filePicker }, text, byteCount?) {
  const file = createPickedFile('backup.json', text, byteCount);
  filePicker.pickFile.mockResolvedValueOnce(file);
  await press('Restore a backup');
  return file;
}

/** Returns the first half of a database file. */
export async function createDamagedBytes() {
  const bytes = (await createWardrobeDatabase({ items: [COAT] })).exportBytes();
  return bytes.slice(0, bytes.length / 2);
}

/** Starts the app on `damagedFile`. Once that is quarantined, the app opens `newFile`. */
export async function launchOnDamagedDatabase() {
  const damagedFile = await createFakeDatabase(await createDamagedBytes());
  const newFile = await createFakeDatabase();
  let currentFile = damagedFile;
  const services = await launchApp({
    open: () => currentFile.open(),
    quarantine: jest.fn(async () => {
      currentFile = newFile;
    }),
    deleteQuarantinedFiles: jest.fn(async () => {}),
  });
  return { ...services, damagedFile, newFile };
}

export async function selectRows({ database }, sql) {
  return database.db.execute(sql);
}
