import { screen } from '@testing-library/react-native';
import { pickDay, press, queryControl, typeText } from '../support/actions';
import { navigateBack } from '../support/deviceActions';
import { renderApp } from '../support/renderApp';
import {
  countRows,
  fillNewItem,
  getRowLabel,
  listRowNames,
  openItem,
} from '../support/wardrobeActions';
import { COAT, TODAY, TOMORROW, YESTERDAY } from '../support/wardrobeFixture';
import { editItem, getScreenTitle, pressEach, selectRows } from './support/flows';

async function openFilledForm(wardrobe?) {
  const services = await renderApp(wardrobe);
  await fillNewItem('Linen shirt', '40');
  return services;
}

function pickPurchaseDate(services, day) {
  return pickDay(services, day, () => press(/^Purchase date/));
}

describe('saving', () => {
  test('stores every field, trimmed, and returns with a toast', async () => {
    const services = await renderApp();
    await fillNewItem('  Linen shirt ', ' £40.5 ');
    await pressEach('Tops', 'Navy', 'More details');
    await typeText('Brand', ' Alba ');
    await pickPurchaseDate(services, '2026-05-04');
    await typeText('Worn before tracking', '9');
    await typeText('Notes', 'Hand wash\nDry flat');
    await press('Save');
    expect(screen.getByText('Linen shirt added')).toBeOnTheScreen();
    expect(getRowLabel('Linen shirt')).toBe('Linen shirt · Alba · Tops · £4.50 per wear · 9 wears');
    expect(await selectRows(services, 'SELECT colour, purchaseDate, notes FROM items')).toEqual([
      { colour: 'navy', purchaseDate: '2026-05-04', notes: 'Hand wash\nDry flat' },
    ]);
  });

  test('an edit shows at once on Item Detail and in the Wardrobe', async () => {
    await renderApp({ items: [COAT] });
    await editItem('Wool coat');
    await typeText('Price', '90');
    await press('Save');
    expect(screen.getByLabelText('£45.00')).toBeOnTheScreen();
    await press('Back');
    expect(getRowLabel('Wool coat')).toContain('£45.00 per wear');
  });

  test('a free-text colour is kept and can be edited', async () => {
    await renderApp({ items: [{ ...COAT, colour: 'Tartan' }] });
    await editItem('Wool coat');
    await typeText('Other colour', 'Red tartan');
    await press('Save');
    expect(screen.getByLabelText('Colour: Red tartan')).toBeOnTheScreen();
  });

  test('a duplicate name gets a hint and is allowed', async () => {
    await renderApp({ items: [COAT] });
    await fillNewItem('wool COAT', '40');
    expect(screen.getByText(/You have another item with this name/)).toBeOnTheScreen();
    await press('Save');
    expect(listRowNames()).toEqual(['wool COAT', 'Wool coat']);
  });

  test('an item is not a duplicate of itself', async () => {
    await renderApp({ items: [COAT] });
    await editItem('Wool coat');
    expect(screen.queryByText(/You have another item with this name/)).toBeNull();
  });

  test('a failed write keeps what was typed', async () => {
    const { database } = await openFilledForm();
    database.failNextWrite();
    await press('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Linen shirt');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('40');
  });
});

describe('validation', () => {
  test.each([
    ['Price', 'Add a price, or 0 for a gift', ''],
    ['Price', 'Use digits only, like 1249.50', 'forty'],
    ['Price', "A price can't be negative", '-4'],
    ['Price', 'Use at most 2 decimals', '1,234'],
    ['Price', 'The highest price is £100,000.00', '100000.01'],
    ['Name', 'Give it a name', '   '],
    ['Name', 'Use at most 60 characters', 'x'.repeat(61)],
    ['Brand', 'Use at most 40 characters', 'x'.repeat(41)],
    ['Notes', 'Use at most 500 characters', 'x'.repeat(501)],
    ['Worn before tracking', 'Use a whole number from 0 to 9,999', '10000'],
  ])('%s: %s', async (label, expectedMessage, text) => {
    const services = await openFilledForm();
    await press('More details');
    await typeText(label, text);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage, { exact: false });
    expect(await countRows(services, 'items')).toBe(0);
  });

  test.each([
    [TOMORROW, /can't be in the future/],
    [YESTERDAY, /You first wore this on 15 Jan 2027/],
  ])('the purchase date %s is refused', async (day, expectedMessage) => {
    const services = await renderApp({ items: [COAT] });
    await editItem('Wool coat');
    await press('More details');
    await pickPurchaseDate(services, day);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('the purchase date picker stops at today', async () => {
    const { datePicker } = await openFilledForm();
    await pressEach('More details', 'Purchase date');
    const request =
      datePicker.kind === 'dialog'
        ? datePicker.pickDay.mock.lastCall[0]
        : screen.getByTestId('date-control').props;
    expect(request.maximumDay).toBe(TODAY);
  });

  test('a message goes when its field is edited', async () => {
    await renderApp();
    await fillNewItem('', '40');
    await press('Save');
    await typeText('Name', 'L');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an error in the collapsed details opens them', async () => {
    await openFilledForm();
    await press('More details');
    await typeText('Brand', 'x'.repeat(41));
    await pressEach('More details', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 40 characters/);
  });
});

describe.each([
  ['Cancel', () => press('Cancel')],
  ["the system's back gesture", navigateBack],
])('leaving with %s', (_name, leaveForm) => {
  test('closes an unchanged form at once', async () => {
    await renderApp({ items: [COAT] });
    await editItem('Wool coat');
    await leaveForm();
    expect(getScreenTitle()).toBe('Wool coat');
  });

  test('keeps the changes on "Keep editing"', async () => {
    await openFilledForm();
    await leaveForm();
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Linen shirt');
  });

  test('drops the changes on "Discard"', async () => {
    await openFilledForm();
    await leaveForm();
    await press('Discard');
    expect(screen.getByText('Add one item to start')).toBeOnTheScreen();
  });
});

test('a shortcut estimates the earlier wears from the purchase date', async () => {
  const services = await openFilledForm();
  await press('More details');
  expect(queryControl('About monthly')).toBeNull();
  await pickPurchaseDate(services, '2025-01-17');
  await press('About monthly');
  expect(screen.getByLabelText('Worn before tracking')).toHaveDisplayValue('24');
});

test.each([
  ['en-US', 'USD', '1234.5', 123450, '$1,234.50', '1234.50'],
  ['en-US', 'USD', '0', 0, '$0.00', '0.00'],
  ['de-DE', 'EUR', '100000,00', 10000000, '100.000,00 €', '100000,00'],
  ['fr-FR', 'EUR', '1234.56 €', 123456, '1 234,56 €', '1234,56'],
  ['de-CH', 'CHF', '1234,05', 123405, /^Price: CHF.1['’]234\.05$/, '1234.05'],
  ['ja-JP', 'JPY', '１２８００', 1280000, '￥12,800.00', '12800.00'],
  ['ar-EG', 'EGP', '١٢٣٤٫٥٦', 123456, '١٬٢٣٤٫٥٦ ج.م.', '١٢٣٤٫٥٦'],
])(
  'a price in %s (%s) typed as %s is shown, edited and saved again unchanged',
  async (languageTag, currencyCode, typedText, priceMinor, shownText, editedText) => {
    const locale = { languageTag, countryCode: languageTag.slice(-2), currencyCode };
    const services = await renderApp({ locale, settings: { currencyCode } });
    await fillNewItem('Coat', typedText);
    await press('Save');
    await openItem('Coat');
    expect(screen.getByLabelText(shownText, { exact: false })).toBeOnTheScreen();
    await press('Edit');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue(editedText);
    await typeText('Name', 'Long coat');
    await press('Save');
    expect(await selectRows(services, 'SELECT name, priceMinor FROM items')).toEqual([
      { name: 'Long coat', priceMinor },
    ]);
  },
);
