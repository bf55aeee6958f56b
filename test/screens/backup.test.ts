import { screen } from '@testing-library/react-native';
import { dumpTables } from '../db/support/testDatabase';
import { doublePress, getControl, press } from '../support/actions';
import { dismissOverlay } from '../support/deviceActions';
import { renderApp, renderFreshInstall } from '../support/renderApp';
import { countRows, listRowNames } from '../support/wardrobeActions';
import { COAT, OFFICE, SHOES, TEE, TODAY, TOMORROW } from '../support/wardrobeFixture';
import {
  chooseBackup,
  createBackupText,
  getScreenTitle,
  listLabels,
  pressEach,
  selectCategory,
} from './support/flows';

const PHONE = { items: [COAT, TEE], outfits: [{ ...OFFICE, loggedOn: [TODAY] }] };
const BACKUP_TEXT = createBackupText({ items: [{ ...SHOES, wornOn: [TOMORROW] }] });

async function openBackup() {
  const services = await renderApp(PHONE);
  await pressEach('Settings', 'Back up and restore');
  return services;
}

describe('Back up', () => {
  test('shares one dated JSON file, also on a double tap', async () => {
    const { files } = await openBackup();
    await doublePress('Back up');
    expect(files.sharedFiles.map(file => file.name)).toEqual([`wearworth-backup-${TODAY}.json`]);
  });

  test('the Settings row shows when it was made', async () => {
    await openBackup();
    await pressEach('Back up', 'Back');
    expect(getControl(/Last backup file: Today$/)).toBeOnTheScreen();
  });

  test('a file that cannot be written shows a toast and records no backup', async () => {
    const { files } = await openBackup();
    files.writeExport.mockRejectedValueOnce(new Error('ENOSPC'));
    await press('Back up');
    expect(screen.getByText("Couldn't make the backup, try again")).toBeOnTheScreen();
    expect(screen.getByText('No backup file yet')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('compares the backup with the phone, and Cancel changes nothing', async () => {
    const services = await openBackup();
    const tables = await dumpTables(services.database.db);
    await chooseBackup(services, BACKUP_TEXT);
    expect(listLabels(/This phone/)).toEqual([
      'Items: Backup 1, This phone 2',
      'Wears: Backup 1, This phone 8',
      'Outfits: Backup 0, This phone 1',
    ]);
    await press('Cancel');
    expect(await dumpTables(services.database.db)).toEqual(tables);
  });

  test('replaces everything and shows the unfiltered Wardrobe', async () => {
    const services = await renderApp(PHONE);
    await selectCategory('Tops');
    await pressEach('Outfits', 'Settings', 'Back up and restore');
    await chooseBackup(services, BACKUP_TEXT);
    await press('Restore');
    expect(listRowNames()).toEqual(['Shoes']);
    await press('Outfits');
    expect(screen.getByText('Save an outfit you love')).toBeOnTheScreen();
  });

  test('"Back up first" shares the data of the phone, and the restore can go on', async () => {
    const services = await openBackup();
    await chooseBackup(services, BACKUP_TEXT);
    await pressEach('Back up first', 'Restore');
    expect(JSON.parse(services.files.sharedFiles[0].content).items).toHaveLength(2);
    expect(listRowNames()).toEqual(['Shoes']);
  });

  test('from onboarding gives a new phone the same tables', async () => {
    const oldPhone = await openBackup();
    await press('Back up');
    screen.unmount();
    const newPhone = await renderFreshInstall();
    await pressEach('Next', 'Next');
    await chooseBackup(newPhone, oldPhone.files.sharedFiles[0].content);
    await press('Restore');
    expect(listRowNames()).toEqual(['Tee', 'Wool coat']);
    expect(await dumpTables(newPhone.database.db)).toEqual(await dumpTables(oldPhone.database.db));
  });

  test('Android Back or the escape gesture cancels the review', async () => {
    const services = await openBackup();
    await chooseBackup(services, BACKUP_TEXT);
    await dismissOverlay();
    expect(getScreenTitle()).toBe('Back up and restore');
    expect(await countRows(services, 'items')).toBe(PHONE.items.length);
  });

  test('a cancelled file picker shows nothing', async () => {
    await openBackup();
    await press('Restore a backup');
    expect(getScreenTitle()).toBe('Back up and restore');
  });
});

describe('a refused file', () => {
  const editBackup = changes => JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });

  test.each([
    ['is truncated', BACKUP_TEXT.slice(0, -40), /cut short/],
    ["is another app's", '{"version":1,"items":[]}', /isn't a Wearworth backup/],
    ['is newer', editBackup({ version: 99 }), /newer version/],
    ['has a bad value', BACKUP_TEXT.replace(':8000', ':-1'), /value at items\[0\]\.priceMinor/],
    ['repeats a record', createBackupText({ items: [SHOES, SHOES] }), /same record twice/],
    ['has a broken reference', editBackup({ items: [] }), /doesn't hold, at wears\[0\]/],
  ])('that %s has its cause named and changes nothing', async (_name, text, expectedMessage) => {
    const services = await openBackup();
    const tables = await dumpTables(services.database.db);
    await chooseBackup(services, text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await press('OK');
    expect(await dumpTables(services.database.db)).toEqual(tables);
  });

  test('above 50 MB is not read', async () => {
    const file = await chooseBackup(await openBackup(), BACKUP_TEXT, 50 * 1024 * 1024 + 1);
    expect(screen.getByText(/over the 50 MB limit/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('that cannot be read says so', async () => {
    const { filePicker } = await openBackup();
    filePicker.pickFile.mockRejectedValueOnce(new Error('ENOENT'));
    await press('Restore a backup');
    expect(screen.getByText(/^Couldn't read that file/)).toBeOnTheScreen();
  });
});
