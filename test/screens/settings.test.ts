import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { version } from '../../package.json';
import { dumpTables } from '../db/support/testDatabase';
import { getControl, press, typeText } from '../support/actions';
import { relaunchApp, renderApp } from '../support/renderApp';
import { addWear, fillNewItem, getRowLabel } from '../support/wardrobeActions';
import { COAT, OFFICE, TEE } from '../support/wardrobeFixture';
import { pressEach, selectCategory } from './support/flows';

async function openSettings() {
  const services = await renderApp({ items: [COAT, TEE], outfits: [OFFICE] });
  await press('Settings');
  return services;
}

async function deleteAllData() {
  await press('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await press('Delete all');
}

test('another currency changes the symbol and no amount', async () => {
  await openSettings();
  await pressEach('Currency', /^Euro/, 'Wardrobe');
  expect(getRowLabel('Wool coat')).toContain('€60.00 per wear');
});

test('a currency search without a match says so', async () => {
  await openSettings();
  await press('Currency');
  await typeText('Search currencies', 'doubloon');
  expect(screen.getByText(/^Nothing matches/)).toBeOnTheScreen();
});

test('turning haptics off silences the next wear', async () => {
  const { haptics } = await openSettings();
  await pressEach('Haptics', 'Wardrobe');
  await addWear('Tee');
  expect(haptics.playImpact).not.toHaveBeenCalled();
});

test('the dark appearance applies at once', async () => {
  await openSettings();
  await pressEach('Appearance', 'Dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('preferences survive a relaunch', async () => {
  const services = await openSettings();
  await pressEach('Appearance', 'Dark', 'Haptics');
  await relaunchApp(services);
  await press('Settings');
  expect(getControl('Appearance · Dark')).toBeOnTheScreen();
  expect(getControl('Haptics')).not.toBeChecked();
});

test('About gives the version and the privacy statement', async () => {
  await openSettings();
  await press('About and privacy');
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('All data stays on this device')).toBeOnTheScreen();
  expect(screen.getByText(/^A copy leaves only when you share or export it/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('counts what goes, and stays disabled until DELETE is typed', async () => {
    await openSettings();
    await press('Delete all data');
    expect(screen.getByText(/removes 2 items, 6 wears and 1 outfit/)).toBeOnTheScreen();
    await typeText('Type DELETE to confirm', 'DELET');
    expect(getControl('Delete all')).toBeDisabled();
  });

  test('"Back up first" shares a backup and leaves the question open', async () => {
    const { files } = await openSettings();
    await pressEach('Delete all data', 'Back up first');
    expect(JSON.parse(files.sharedFiles[0].content).items).toHaveLength(2);
    expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
  });

  test('leaves no row, cached export or trace in the file', async () => {
    const { database, files } = await openSettings();
    await pressEach('Back up and restore', 'Back up', 'Back');
    await deleteAllData();
    expect(Object.values(await dumpTables(database.db)).flat()).toEqual([]);
    expect(files.cachedFiles.size).toBe(0);
    expect(Buffer.from(database.exportBytes()).includes('Wool coat')).toBe(false);
  });

  test('resets the settings and the Wardrobe filters', async () => {
    await renderApp({ items: [COAT], settings: { currencyCode: 'EUR' } });
    await selectCategory('Outerwear');
    await press('Settings');
    await deleteAllData();
    await press('Skip');
    await fillNewItem('Belt', '10');
    await press('Save');
    await addWear('Belt');
    expect(getRowLabel('Belt')).toContain('£10.00 per wear');
  });
});

test('the chosen appearance also applies to system views', async () => {
  const { setSystemAppearance } = await renderApp();
  await pressEach('Settings', /^Appearance/, 'Dark');
  expect(setSystemAppearance).toHaveBeenLastCalledWith('dark');
});

test('a currency that is foreign to the locale shows its symbol', async () => {
  await renderApp({ items: [COAT], settings: { currencyCode: 'PLN' } });
  expect(getRowLabel('Wool coat')).toMatch(/zł\s60\.00 per wear/);
});

test('deleting all data also deletes the damaged files that were kept', async () => {
  const { database } = await renderApp();
  database.quarantinedFileCount = 1;
  await pressEach('Settings', 'Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await press('Delete all');
  expect(database.quarantinedFileCount).toBe(0);
});
