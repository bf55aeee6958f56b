import { screen } from '@testing-library/react-native';
import { getControl, press, typeText } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { getRowLabel } from '../support/wardrobeActions';
import { ARCHIVED_HAT, COAT, listPastDays, TEE } from '../support/wardrobeFixture';
import { listLabels, pressEach } from './support/flows';

/** Each was added a year ago, so its wear count is its yearly rate. */
function createTops(...wearCounts) {
  return wearCounts.map(wearCount => ({
    name: `Top ${wearCount}`,
    category: 'tops',
    wornOn: listPastDays(wearCount),
  }));
}

async function openForecast(items) {
  await renderApp({ items });
  await press('Before you buy');
  await typeText('Price', '100');
}

function listForecasts() {
  return listLabels(/^\d years?: /);
}

test('uses the median rate of the current items in the category', async () => {
  await openForecast([...createTops(2, 10, 30), COAT, { ...ARCHIVED_HAT, category: 'tops' }]);
  expect(screen.getByText(/in Tops about 10 times a year/)).toBeOnTheScreen();
  expect(listForecasts()).toEqual(['1 year: £10.00', '2 years: £5.00', '5 years: £2.00']);
});

test('the rate can be lowered, down to 1', async () => {
  await openForecast(createTops(1, 3));
  await press('Fewer wears a year');
  expect(listForecasts()[0]).toBe('1 year: £100.00');
  expect(getControl('Fewer wears a year')).toBeDisabled();
});

test.each([
  ['fewer than 2 items', createTops(10)],
  ['a median under 1', createTops(0, 1)],
])('with %s it asks how often, and assumes nothing', async (_name, items) => {
  await openForecast(items);
  expect(listForecasts()).toEqual([]);
  await press('A few times a year');
  expect(listForecasts()[0]).toBe('1 year: £25.00');
});

test('another category lists what is owned in it', async () => {
  await openForecast([TEE, COAT]);
  await pressEach(/^Category/, 'Outerwear');
  expect(listLabels(/ per wear$/)).toEqual(['Wool coat · 2 wears · £60.00 per wear']);
});

test('an invalid price gets its message and no amount', async () => {
  await openForecast(createTops(1, 3));
  await typeText('Price', '1.234');
  expect(screen.getByRole('alert')).toHaveTextContent(/at most 2 decimals/);
  expect(listForecasts()[0]).toBe('1 year: —');
});

test('"I bought it" fills in Item Form, which returns to the Wardrobe', async () => {
  await openForecast([COAT]);
  await press(/^I bought it/);
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('100.00');
  await typeText('Name', 'Blouse');
  await press('Save');
  expect(getRowLabel('Blouse')).toBe('Blouse · Tops · Not worn yet · 0 wears');
});
