import { screen } from '@testing-library/react-native';
import { deleteRow, getControl, pickDay, press, queryControl, typeText } from '../support/actions';
import { navigateBack } from '../support/deviceActions';
import { renderApp } from '../support/renderApp';
import { countRows, fillNewItem, openItem } from '../support/wardrobeActions';
import {
  ARCHIVED_HAT,
  COAT,
  OFFICE,
  SHOES,
  TEE,
  TODAY,
  TOMORROW,
} from '../support/wardrobeFixture';
import {
  getScreenTitle,
  listLabels,
  openOutfit,
  pressEach,
  selectRows,
  toggleItems,
} from './support/flows';

const ITEMS = [COAT, TEE, SHOES];
const LOGGED_OFFICE = { ...OFFICE, loggedOn: ['2026-03-09'] };

async function openOutfits(wardrobe) {
  const services = await renderApp({ items: ITEMS, ...wardrobe });
  await press('Outfits');
  return services;
}

describe('the list', () => {
  test('the empty state is disabled, with a hint, until 2 items exist', async () => {
    await openOutfits({ items: [COAT] });
    expect(screen.getByText('Save an outfit you love')).toBeOnTheScreen();
    expect(screen.getByText(/Add at least 2 items/)).toBeOnTheScreen();
    expect(getControl('New outfit')).toBeDisabled();
    await fillNewItem('Belt', '10');
    await press('Save');
    expect(getControl('New outfit')).toBeEnabled();
  });

  test.each([
    [['Wool coat', 'Tee'], '£65.00 per wear'],
    [['Wool coat', 'Shoes'], '£60.00 per wear · 1 not worn yet'],
    [['Belt', 'Shoes'], 'Not worn yet'],
  ])('an outfit of %j reads "%s"', async (itemNames, expectedCost) => {
    await openOutfits({ items: [...ITEMS, { name: 'Belt' }], outfits: [{ ...OFFICE, itemNames }] });
    expect(listLabels(/^Office · /)).toEqual([
      `Office · 2 items · not logged yet · ${expectedCost}`,
    ]);
  });
});

describe('Outfit Form', () => {
  async function fillNewOutfit(name, itemNames) {
    const services = await openOutfits({});
    await press('New outfit');
    await typeText('Name', name);
    await toggleItems(...itemNames);
    return services;
  }

  test('keeps the selection while searching', async () => {
    await fillNewOutfit('Walk', ['Tee']);
    await typeText('Search your items', 'sho');
    expect(queryControl(/^Tee · /)).toBeNull();
    await toggleItems('Shoes');
    await press('Save');
    expect(getControl(/^Walk · 2 items/)).toBeOnTheScreen();
  });

  test.each([
    ['Give this outfit a name', ' ', ['Tee', 'Shoes']],
    ['Use at most 40 characters', 'x'.repeat(41), ['Tee', 'Shoes']],
    ['Choose at least 2 items', 'Walk', ['Tee']],
  ])('refuses with "%s"', async (expectedMessage, name, itemNames) => {
    const services = await fillNewOutfit(name, itemNames);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage, { exact: false });
    expect(await countRows(services, 'outfitPresets')).toBe(0);
  });

  test('refuses a 16th item, counting an archived member', async () => {
    const socks = Array.from({ length: 14 }, (_item, index) => ({ name: `Sock ${index}` }));
    const itemNames = [...socks, ARCHIVED_HAT].map(item => item.name);
    const items = [...socks, ARCHIVED_HAT, TEE];
    const services = await renderApp({ items, outfits: [{ name: 'Layers', itemNames }] });
    await openOutfit('Layers');
    await press('Edit');
    await typeText('Search your items', 'tee');
    await toggleItems('Tee');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 15 items/);
    expect(await countRows(services, 'outfitPresetItems')).toBe(15);
  });

  test('asks before the back gesture discards a selection', async () => {
    await fillNewOutfit('', ['Tee']);
    await navigateBack();
    await press('Keep editing');
    expect(getControl(/^Tee · /)).toBeChecked();
  });

  test('renaming and editing leave past logs as they were', async () => {
    await renderApp({ items: ITEMS, outfits: [LOGGED_OFFICE] });
    await openOutfit('Office');
    await press('Edit');
    await typeText('Name', 'Studio');
    await toggleItems('Shoes');
    await press('Save');
    expect(getScreenTitle()).toBe('Studio');
    expect(screen.getByLabelText('9 Mar 2026 · Office')).toBeOnTheScreen();
    expect(getControl(/^Shoes · 0 wears/)).toBeOnTheScreen();
  });

  test('deleting closes Outfit Detail and keeps the logs and wears', async () => {
    await renderApp({ items: ITEMS, outfits: [LOGGED_OFFICE] });
    await openOutfit('Office');
    await pressEach('Edit', 'Delete outfit', 'Delete');
    expect(screen.getByText('Save an outfit you love')).toBeOnTheScreen();
    await press('Wardrobe');
    await openItem('Wool coat');
    expect(screen.getByLabelText('9 Mar 2026 · Office')).toBeOnTheScreen();
  });
});

describe('logging', () => {
  const pickOutfitDay = (services, day) =>
    pickDay(services, day, () => press('Log on another day: Office'));

  test('gives a toast and one haptic', async () => {
    const { haptics } = await openOutfits({ outfits: [OFFICE] });
    await press('Log outfit: Office');
    expect(screen.getByText('Office logged')).toBeOnTheScreen();
    expect(haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('the date option logs that date', async () => {
    await pickOutfitDay(await openOutfits({ outfits: [OFFICE] }), '2026-03-09');
    await press(/^Office · 2 items · logged once/);
    expect(screen.getByLabelText('9 Mar 2026')).toBeOnTheScreen();
  });

  test.each([
    ['2026-03-09', /Tee was bought on 1 Jan 2027/],
    [TOMORROW, /hasn't come yet/],
  ])('the date %s gets an inline message', async (day, expectedMessage) => {
    const items = [COAT, { ...TEE, purchaseDate: '2027-01-01' }];
    const services = await openOutfits({ items, outfits: [OFFICE] });
    await pickOutfitDay(services, day);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await countRows(services, 'outfitLogs')).toBe(0);
  });

  test.each([
    ['Log all', ['Tee', 'Wool coat']],
    ['Only the others', ['Wool coat']],
    ['Cancel', []],
  ])('with a member already worn, "%s" logs %j', async (label, expectedNames) => {
    const items = [COAT, { ...TEE, wornOn: [TODAY] }];
    const services = await openOutfits({ items, outfits: [OFFICE] });
    await press('Log outfit: Office');
    expect(screen.getByText('Tee already has a wear for this day.')).toBeOnTheScreen();
    await press(label);
    const rows = await selectRows(services, 'SELECT itemId FROM wears WHERE outfitLogId NOTNULL');
    expect(rows.map(row => row.itemId).sort()).toEqual(expectedNames);
  });

  test('with every member already worn, "Only the others" is not offered', async () => {
    await openOutfits({ outfits: [{ ...OFFICE, loggedOn: [TODAY] }] });
    await press('Log outfit: Office');
    expect(getControl('Add another')).toBeOnTheScreen();
    expect(queryControl('Only the others')).toBeNull();
  });
});

describe('Outfit Detail', () => {
  test('deleting a log removes its wears', async () => {
    await renderApp({ items: ITEMS, outfits: [LOGGED_OFFICE] });
    await openOutfit('Office');
    await deleteRow('9 Mar 2026');
    expect(listLabels(/^Logged| per wear$/)).toEqual([
      'Logged: 0',
      'Wool coat · 2 wears · £60.00 per wear',
      'Tee · 4 wears · £5.00 per wear',
    ]);
  });

  test('an outfit that needs items cannot be logged', async () => {
    await renderApp({ items: ITEMS, outfits: [{ ...OFFICE, itemNames: ['Tee'] }] });
    await openOutfit('Office');
    expect(getControl('Log outfit')).toBeDisabled();
    expect(getControl('Log on another day')).toBeDisabled();
  });
});
