import { screen } from '@testing-library/react-native';
import { createFakeDatabase } from '../fakes/fakeDatabase';
import { BRITISH_LOCALE } from '../fakes/fakeServices';
import { press } from '../support/actions';
import { takeConsoleMessages } from '../support/consoleGuard';
import { createWardrobeDatabase, launchApp, renderApp } from '../support/renderApp';
import { addWear, getRowLabel, listRowNames } from '../support/wardrobeActions';
import { COAT, TEE } from '../support/wardrobeFixture';
import {
  chooseBackup,
  createBackupText,
  createDamagedBytes,
  getScreenTitle,
  launchOnDamagedDatabase,
  pressEach,
  SAVE_FAILED,
} from './support/flows';

const DAMAGED_TITLE = "Your wardrobe file can't be read";
const BACKUP_TEXT = createBackupText({ items: [TEE] });

async function createNewerBytes() {
  const database = await createWardrobeDatabase({ items: [COAT] });
  await database.db.execute('PRAGMA user_version = 999');
  return database.exportBytes();
}

/** sql.js cannot export a damaged file, so its statements stand in for a comparison of bytes. */
function expectOnlyReads({ statements }) {
  const readStatement = /^\s*(SELECT|PRAGMA (foreign_keys|quick_check|user_version$))/;
  expect(statements.filter(({ sql }) => !readStatement.test(sql))).toEqual([]);
}

test.each([
  ['a truncated file', createDamagedBytes, DAMAGED_TITLE],
  ['a file that is no database', () => new Uint8Array(4096).fill(7), DAMAGED_TITLE],
  ['a newer schema', createNewerBytes, 'Update Wearworth to continue'],
])('%s is reported and never overwritten', async (_name, createBytes, expectedTitle) => {
  const { database } = await launchApp(await createFakeDatabase(await createBytes()));
  await press('Retry');
  expect(getScreenTitle()).toBe(expectedTitle);
  expectOnlyReads(database);
  expect(database.quarantinedFileCount).toBe(0);
});

test('a database that will not open offers only Retry, which opens it intact', async () => {
  const database = await createWardrobeDatabase({ items: [COAT] });
  jest.spyOn(database, 'open').mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp(database);
  expect(getScreenTitle()).toBe("Couldn't open your wardrobe");
  expect(screen.getAllByRole('button')).toHaveLength(1);
  await press('Retry');
  expect(listRowNames()).toEqual(['Wool coat']);
});

describe('the damaged-database screen', () => {
  test('appears when a write finds damage, and Retry reads the file again', async () => {
    const { database } = await renderApp({ items: [COAT] });
    jest
      .spyOn(database.db, 'transaction')
      .mockRejectedValueOnce(new Error('database disk image is malformed'));
    await addWear('Wool coat');
    expect(getScreenTitle()).toBe(DAMAGED_TITLE);
    await press('Retry');
    expect(getRowLabel('Wool coat')).toContain('2 wears');
  });

  test('restores a backup and keeps the damaged file', async () => {
    const services = await launchOnDamagedDatabase();
    await chooseBackup(services, BACKUP_TEXT);
    await press('Restore');
    expect(listRowNames()).toEqual(['Tee']);
    expectOnlyReads(services.damagedFile);
  });

  test('can retry a restore that failed', async () => {
    const services = await launchOnDamagedDatabase();
    await chooseBackup(services, BACKUP_TEXT);
    services.newFile.failWhen(sql => sql.startsWith('INSERT INTO wears'));
    await press('Restore');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    services.newFile.failWhen(null);
    await chooseBackup(services, BACKUP_TEXT);
    await press('Restore');
    expect(listRowNames()).toEqual(['Tee']);
  });

  test('leaves the file in place when the backup is refused', async () => {
    const services = await launchOnDamagedDatabase();
    await chooseBackup(services, '{}');
    await press('OK');
    expect(services.database.quarantine).not.toHaveBeenCalled();
  });

  test('restores nothing over a file that cannot be renamed', async () => {
    const services = await launchOnDamagedDatabase();
    services.database.quarantine.mockRejectedValueOnce(new Error('EACCES'));
    await chooseBackup(services, BACKUP_TEXT);
    await press('Restore');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expectOnlyReads(services.damagedFile);
  });

  test('starts empty after a confirmation, and keeps the damaged file', async () => {
    const { damagedFile } = await launchOnDamagedDatabase();
    await pressEach('Start without a backup', 'Start empty');
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    expectOnlyReads(damagedFile);
  });
});

test('a rendering error shows the error screen, and Retry returns to the Wardrobe', async () => {
  const error = new Error('countryCode is unavailable.');
  const locale = {
    ...BRITISH_LOCALE,
    get countryCode() {
      throw error;
    },
  };
  const { logError } = await renderApp({ items: [COAT], locale });
  await press('Calendar');
  expect(getScreenTitle()).toBe('Something went wrong');
  expect(logError).toHaveBeenCalledWith(error);
  expect(takeConsoleMessages()).toEqual([expect.stringContaining(error.message)]);
  await press('Retry');
  expect(listRowNames()).toEqual(['Wool coat']);
});
