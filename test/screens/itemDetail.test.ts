import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  advanceTime,
  deleteRow,
  longPress,
  pickDay,
  press,
  queryControl,
} from '../support/actions';
import { dismissOverlay } from '../support/deviceActions';
import { relaunchApp, renderApp } from '../support/renderApp';
import { countRows, getRowLabel, openItem } from '../support/wardrobeActions';
import {
  COAT,
  listPastDays,
  OFFICE,
  SHOES,
  TEE,
  TODAY,
  YESTERDAY,
} from '../support/wardrobeFixture';
import { getScreenTitle, listLabels, openOutfit, pressEach } from './support/flows';

const HISTORY_ROW_LABEL = /^(Today|Yesterday|\w{3},? \d+ \w{3}|\d+ \w+ \d{4})( · .*)?$/;

async function openDetail(item, wardrobe = {}) {
  const services = await renderApp({ items: [item], ...wardrobe });
  await openItem(item.name);
  return services;
}

describe('figures', () => {
  test('every field and derived value is shown', async () => {
    const fields = {
      brand: 'Alba',
      colour: 'camel',
      notes: 'Dry clean',
      purchaseDate: '2027-01-07',
    };
    await openDetail({ ...COAT, ...fields });
    expect(listLabels(/^£|^[\w ]+: (?!Yesterday|Fri)/)).toEqual([
      '£60.00',
      'Wears: 2',
      'Price: £120.00',
      'Days owned: 10',
      'Name: Wool coat',
      'Brand: Alba',
      'Category: Outerwear',
      'Colour: Camel',
      'Purchase date: 7 Jan 2027',
      'Added: 17 Jan 2026',
      'Notes: Dry clean',
    ]);
    expect(screen.getByText('Last worn yesterday')).toBeOnTheScreen();
  });

  test('the outlook gives the next wear, the next round figure and the chart', async () => {
    await openDetail({ ...COAT, wornOn: listPastDays(4) });
    expect(screen.getByText('Next wear makes it £24.00')).toBeOnTheScreen();
    expect(screen.getByText('Next: £20.00 per wear')).toBeOnTheScreen();
    expect(screen.getByText('2 wears to go')).toBeOnTheScreen();
    expect(screen.getByLabelText(/from £120\.00 in Jan 2027 to £30\.00 today/)).toBeOnTheScreen();
  });

  test('an unworn item is ready for a first outing', async () => {
    await openDetail(SHOES);
    expect(screen.getByText('Not worn yet')).toBeOnTheScreen();
    expect(screen.getByText(/ready for a first outing/)).toBeOnTheScreen();
  });

  test('earlier wears count, have no last date and end the history', async () => {
    await openDetail({ ...SHOES, priorWearCount: 16 });
    expect(screen.getByLabelText('£5.00')).toBeOnTheScreen();
    expect(screen.queryByText(/^Last worn/)).toBeNull();
    expect(screen.getByText('16 wears before tracking')).toBeOnTheScreen();
  });
});

describe('logging', () => {
  test('"Log wear" logs today', async () => {
    await openDetail(SHOES);
    await press('Log wear');
    expect(listLabels(HISTORY_ROW_LABEL)).toEqual(['Today']);
    expect(screen.getByLabelText('£80.00')).toBeOnTheScreen();
  });

  test.each([
    ['a long press', () => longPress('Log wear')],
    ['the date button', () => press('Log on another day')],
  ])('%s logs a past date', async (_name, openPicker) => {
    await pickDay(await openDetail(SHOES), '2026-03-09', openPicker);
    expect(listLabels(HISTORY_ROW_LABEL)).toEqual(['9 Mar 2026']);
  });

  test('a date before the purchase gets an inline message and saves nothing', async () => {
    const services = await openDetail({ ...SHOES, purchaseDate: YESTERDAY });
    await pickDay(services, '2027-01-15', () => longPress('Log wear'));
    expect(screen.getByRole('alert')).toHaveTextContent(/Shoes was bought on 16 Jan 2027/);
    expect(await countRows(services, 'wears')).toBe(0);
  });

  test('the same-day question names a past date', async () => {
    await pickDay(await openDetail(COAT), YESTERDAY, () => longPress('Log wear'));
    expect(screen.getByText('Already logged on 16 Jan 2027 — add another?')).toBeOnTheScreen();
  });

  test('a cancelled picker saves nothing', async () => {
    const services = await openDetail(SHOES);
    await longPress('Log wear');
    if (services.datePicker.kind === 'inline') {
      await dismissOverlay();
    }
    expect(queryControl('Done')).toBeNull();
    expect(await countRows(services, 'wears')).toBe(0);
  });
});

describe('history', () => {
  test('lists the newest first, with the name of the outfit', async () => {
    await openDetail(COAT, { items: [COAT, TEE], outfits: [{ ...OFFICE, loggedOn: [TODAY] }] });
    expect(listLabels(HISTORY_ROW_LABEL)).toEqual([
      'Today · Office',
      'Yesterday',
      expect.stringMatching(/^Fri,? 15 Jan$/),
    ]);
  });

  test('deleting a wear raises the cost per wear', async () => {
    await openDetail(COAT);
    await deleteRow('Yesterday');
    expect(screen.queryByLabelText('Yesterday')).toBeNull();
    expect(screen.getByLabelText('£120.00')).toBeOnTheScreen();
  });

  test('deleting one wear of an outfit log keeps the other wears', async () => {
    await openDetail(COAT, { items: [COAT, TEE], outfits: [{ ...OFFICE, loggedOn: [TODAY] }] });
    await deleteRow('Today · Office');
    await press('Back');
    expect(getRowLabel('Wool coat')).toContain('2 wears');
    expect(getRowLabel('Tee')).toContain('5 wears');
  });

  test('the dismissed swipe hint stays away after a relaunch', async () => {
    const services = await openDetail(COAT);
    await press('Got it');
    await relaunchApp(services);
    await openItem('Wool coat');
    expect(screen.queryByText(/Swipe it left/)).toBeNull();
  });

  test('a long history loads in pages and ends with the earlier wears', async () => {
    await openDetail({ ...COAT, wornOn: listPastDays(70), priorWearCount: 3 });
    await press('Show all wears');
    const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    expect(getList().props.data).toHaveLength(50);
    expect(screen.queryByText('3 wears before tracking')).toBeNull();
    fireEvent(getList(), 'endReached');
    await advanceTime();
    expect(getList().props.data).toHaveLength(70);
    expect(screen.getByText('3 wears before tracking')).toBeOnTheScreen();
  });
});

describe('deleting the item', () => {
  test('the confirmation counts the wears, and Cancel keeps them', async () => {
    const services = await openDetail(COAT);
    await press('Delete item');
    expect(screen.getByText(/Its 2 wears will be removed/)).toBeOnTheScreen();
    await press('Cancel');
    expect(await countRows(services, 'wears')).toBe(2);
  });

  test('returns to the screen that opened it', async () => {
    await renderApp({ items: [COAT, TEE], outfits: [OFFICE] });
    await openOutfit('Office');
    await pressEach(/^Tee · /, 'Delete item', 'Delete');
    expect(getScreenTitle()).toBe('Office');
    expect(queryControl(/^Tee · /)).toBeNull();
  });
});

test('a date error goes when the purchase date that caused it is cleared', async () => {
  const services = await renderApp({ items: [{ ...SHOES, purchaseDate: '2027-01-10' }] });
  await openItem('Shoes');
  await pickDay(services, '2027-01-05', () => press('Log on another day'));
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  await pressEach('Edit', 'Clear purchase date', 'Save');
  expect(screen.queryByRole('alert')).toBeNull();
});
