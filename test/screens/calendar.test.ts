import { screen } from '@testing-library/react-native';
import { BRITISH_LOCALE } from '../fakes/fakeServices';
import { deleteRow, getControl, press, queryControl, typeText } from '../support/actions';
import { renderApp } from '../support/renderApp';
import {
  ARCHIVED_HAT,
  COAT,
  OFFICE,
  SHOES,
  TEE,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../support/wardrobeFixture';
import { listLabels, pressEach, selectRows, toggleItems } from './support/flows';

const WARDROBE = { items: [COAT, TEE, SHOES], outfits: [OFFICE] };

async function openCalendar(wardrobe = {}) {
  const services = await renderApp({ ...WARDROBE, ...wardrobe });
  await press('Calendar');
  return services;
}

async function openTodayPicker(wardrobe = {}) {
  const services = await renderApp({ ...WARDROBE, ...wardrobe });
  await press(/items? · .*today$/);
  return services;
}

function listTodayWears(services) {
  return selectRows(
    services,
    `SELECT itemId, presetName FROM wears LEFT JOIN outfitLogs ON outfitLogs.id = outfitLogId
     WHERE wears.wornOn = '${TODAY}' ORDER BY itemId`,
  );
}

describe('the month', () => {
  test('marks each day that has dated wears', async () => {
    await openCalendar({ items: [{ ...COAT, priorWearCount: 9 }, TEE] });
    expect(listLabels(/^\d+ Jan 2027 · /)).toEqual([
      '13 Jan 2027 · 1 wear',
      '14 Jan 2027 · 1 wear',
      '15 Jan 2027 · 2 wears',
      '16 Jan 2027 · 2 wears',
    ]);
  });

  test.each([
    ['GB', 'MTWTFSS'],
    ['US', 'SMTWTFS'],
  ])('in %s has the weekdays %s', async (countryCode, expectedInitials) => {
    await openCalendar({ locale: { ...BRITISH_LOCALE, countryCode } });
    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map(text => text.props.children).join('')).toBe(expectedInitials);
  });

  test('can go back, but not into the future', async () => {
    await openCalendar({ items: [{ ...COAT, wornOn: ['2026-12-24'] }], outfits: [] });
    expect(getControl('18 Jan 2027')).toBeDisabled();
    expect(getControl('Next month')).toBeDisabled();
    await press('Previous month');
    expect(getControl('24 Dec 2026 · 1 wear')).toBeOnTheScreen();
  });

  test('a wear that travel put in the future can be opened', async () => {
    await openCalendar({ items: [{ ...COAT, wornOn: [TOMORROW] }], outfits: [] });
    await press(/^18 Jan 2027/);
    expect(screen.getByLabelText(/^Wool coat · 1 wear/)).toBeOnTheScreen();
  });
});

describe('the selected day', () => {
  const WORN_TODAY = {
    items: [COAT, TEE, { ...SHOES, wornOn: [TODAY] }],
    outfits: [{ ...OFFICE, loggedOn: [TODAY] }],
  };

  test('groups its wears by outfit', async () => {
    await openCalendar(WORN_TODAY);
    expect(screen.root).toHaveTextContent(/Office.*Wool coat.*Tee.*Single items.*Shoes/);
  });

  test('removes one wear', async () => {
    await openCalendar(WORN_TODAY);
    await deleteRow(/^Shoes · /);
    expect(getControl('17 Jan 2027 · 2 wears')).toBeOnTheScreen();
  });

  test('removes a whole outfit and nothing else', async () => {
    const services = await openCalendar(WORN_TODAY);
    await pressEach('Remove', 'Remove');
    expect(await listTodayWears(services)).toEqual([{ itemId: 'Shoes', presetName: null }]);
  });
});

describe('Log what you wore', () => {
  test('the header counts the items worn today', async () => {
    await renderApp({ items: [{ ...COAT, wornOn: [TODAY, TODAY] }, TEE] });
    expect(getControl('2 items · 1 worn today')).toBeOnTheScreen();
  });

  test('lists recently worn items first, and needs a selection', async () => {
    await openTodayPicker({ items: [SHOES, { ...TEE, wornOn: ['2026-03-09'] }, COAT] });
    const names = listLabels(/ · (Not worn yet|.* per wear)$/).map(label => label.split(' · ')[0]);
    expect(names).toEqual(['Wool coat', 'Tee', 'Shoes']);
    expect(getControl('Choose items to log')).toBeDisabled();
  });

  test('logs the ticked items for the selected day', async () => {
    await openCalendar();
    await pressEach('5 Jan 2027', 'Log what you wore');
    await toggleItems('Tee', 'Shoes');
    await press('Log 2 items');
    expect(getControl('5 Jan 2027 · 2 wears')).toBeOnTheScreen();
  });

  test('a day before a purchase names the item and keeps the selection', async () => {
    await openCalendar({ items: [{ ...SHOES, purchaseDate: YESTERDAY }], outfits: [] });
    await pressEach('5 Jan 2027', 'Log what you wore');
    await toggleItems('Shoes');
    await press('Log 1 item');
    expect(screen.getByRole('alert')).toHaveTextContent(/Shoes was bought on 16 Jan 2027/);
    expect(getControl(/^Shoes · /)).toBeChecked();
  });

  test('an unchanged preset is logged as that outfit', async () => {
    const services = await openTodayPicker();
    await pressEach('Office', 'Log Office');
    expect(await listTodayWears(services)).toEqual([
      { itemId: 'Tee', presetName: 'Office' },
      { itemId: 'Wool coat', presetName: 'Office' },
    ]);
    expect(queryControl('Save as outfit')).toBeNull();
  });

  test('a changed preset is logged as single items', async () => {
    const services = await openTodayPicker();
    await press('Office');
    await toggleItems('Wool coat');
    await press('Log 1 item');
    expect(await listTodayWears(services)).toEqual([{ itemId: 'Tee', presetName: null }]);
  });

  test('"Only the others" skips the item that is already logged', async () => {
    const services = await openTodayPicker({ items: [COAT, { ...TEE, wornOn: [TODAY] }] });
    await toggleItems('Tee', 'Wool coat');
    await pressEach('Log 2 items', 'Only the others');
    expect((await listTodayWears(services)).map(row => row.itemId)).toEqual(['Tee', 'Wool coat']);
  });

  test('"Save as outfit" opens Outfit Form with the logged items', async () => {
    await openTodayPicker();
    await toggleItems('Tee', 'Shoes');
    await pressEach('Log 2 items', 'Save as outfit');
    await typeText('Name', 'Walk');
    await pressEach('Save', 'Outfits');
    expect(getControl('Walk · 2 items · not logged yet · £84.00 per wear')).toBeOnTheScreen();
  });

  test('without a current item it offers to add one', async () => {
    await openTodayPicker({ items: [ARCHIVED_HAT], outfits: [] });
    expect(screen.getByText(/Once something is in your wardrobe/)).toBeOnTheScreen();
  });
});
