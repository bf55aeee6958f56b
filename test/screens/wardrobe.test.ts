import { screen } from '@testing-library/react-native';
import { advanceTime, doublePress, press, typeText } from '../support/actions';
import { createWardrobeDatabase, launchApp, renderApp } from '../support/renderApp';
import {
  addWear,
  countRows,
  fillNewItem,
  getRow,
  listRowNames,
  sortBy,
} from '../support/wardrobeActions';
import { COAT, SHOES, TEE, TODAY, YESTERDAY } from '../support/wardrobeFixture';
import { getScreenTitle, pressEach, selectCategory, TOAST_DURATION_MS } from './support/flows';

const SCARF = { name: 'Écharpe', brand: 'Sézane', priceMinor: 0, wornOn: [YESTERDAY] };
const ITEMS = [COAT, TEE, { ...SHOES, createdAt: '2026-06-01T12:00:00.000Z' }, SCARF];

describe('rows', () => {
  test('a free item costs 0.00 per wear and is labelled', async () => {
    await renderApp({ items: [SCARF] });
    expect(getRow('Écharpe')).toHaveTextContent(/Sézane · Other£0\.00 \/ wear · 1 wearGift\/free/);
  });

  test('an unworn free item shows both flags', async () => {
    await renderApp({ items: [{ ...SCARF, wornOn: [] }] });
    expect(getRow('Écharpe')).toHaveTextContent(/Not worn yet · 0 wearsGift\/free/);
  });
});

describe('sorting', () => {
  test('the default is newest first, with ties by name', async () => {
    await renderApp({ items: ITEMS });
    expect(listRowNames()).toEqual(['Shoes', 'Écharpe', 'Tee', 'Wool coat']);
  });

  test.each([
    ['Highest cost per wear', ['Wool coat', 'Tee', 'Écharpe', 'Shoes']],
    ['Lowest cost per wear', ['Écharpe', 'Tee', 'Wool coat', 'Shoes']],
    ['Most worn', ['Tee', 'Wool coat', 'Écharpe', 'Shoes']],
    ['Least worn', ['Shoes', 'Écharpe', 'Wool coat', 'Tee']],
  ])('%s', async (label, expectedNames) => {
    await renderApp({ items: ITEMS });
    await sortBy(label);
    expect(listRowNames()).toEqual(expectedNames);
  });
});

describe('filtering', () => {
  test('a category chip narrows the list', async () => {
    await renderApp({ items: ITEMS });
    await selectCategory('Outerwear');
    expect(listRowNames()).toEqual(['Wool coat']);
  });

  test('"Unworn only" narrows the list', async () => {
    await renderApp({ items: ITEMS });
    await press('Unworn only');
    expect(listRowNames()).toEqual(['Shoes']);
  });

  test.each([
    ['name', 'ECHAR'],
    ['brand', 'sezane'],
  ])('search by %s ignores case and accents', async (_fieldName, query) => {
    await renderApp({ items: ITEMS });
    await typeText('Name or brand', query);
    expect(listRowNames()).toEqual(['Écharpe']);
  });

  test('the no-match state clears the search, the category and the toggle', async () => {
    await renderApp({ items: ITEMS });
    await typeText('Name or brand', 'coat');
    await pressEach('Tops', 'Unworn only');
    expect(screen.getByText('No items match')).toBeOnTheScreen();
    await press('Clear filters');
    expect(listRowNames()).toHaveLength(ITEMS.length);
  });
});

describe('while Undo is offered', () => {
  async function overtakeFirstRow() {
    await renderApp({ items: [COAT, { ...TEE, wornOn: COAT.wornOn }] });
    await sortBy('Most worn');
    await addWear('Wool coat');
  }

  test('rows keep their order until the toast ends', async () => {
    await overtakeFirstRow();
    expect(listRowNames()).toEqual(['Tee', 'Wool coat']);
    await advanceTime(TOAST_DURATION_MS);
    expect(listRowNames()).toEqual(['Wool coat', 'Tee']);
  });

  test('a changed search gives the true order', async () => {
    await overtakeFirstRow();
    await typeText('Name or brand', ' ');
    expect(listRowNames()).toEqual(['Wool coat', 'Tee']);
  });

  test('a newly worn row stays under "Unworn only" until the toast ends', async () => {
    await renderApp({ items: ITEMS });
    await press('Unworn only');
    await addWear('Shoes');
    expect(listRowNames()).toEqual(['Shoes']);
    await advanceTime(TOAST_DURATION_MS);
    expect(listRowNames()).toEqual([]);
  });
});

describe('+1 wear', () => {
  test('renders only the row that was worn', async () => {
    await renderApp({ items: ITEMS });
    const propsByName = new Map(listRowNames().map(name => [name, getRow(name).props]));
    await addWear('Tee');
    await advanceTime(TOAST_DURATION_MS);
    const renderedNames = listRowNames().filter(
      name => getRow(name).props !== propsByName.get(name),
    );
    expect(renderedNames).toEqual(['Tee']);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with hapticsOn %s plays %i haptics', async (hapticsOn, expectedCount) => {
    const { haptics } = await renderApp({ items: [COAT], settings: { hapticsOn } });
    await addWear('Wool coat');
    expect(haptics.playImpact).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    [0, 'First outing!'],
    [29, "That's 30 wears!"],
  ])('after %i wears cheers "%s"', async (priorWearCount, expectedText) => {
    await renderApp({ items: [{ ...SHOES, priorWearCount }] });
    await addWear('Shoes');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('logs nothing when the same-day question is cancelled', async () => {
    const services = await renderApp({ items: [{ ...COAT, wornOn: [TODAY] }] });
    await addWear('Wool coat');
    await press('Cancel');
    expect(await countRows(services, 'wears')).toBe(1);
    expect(services.haptics.playImpact).not.toHaveBeenCalled();
  });

  test('asks the same-day question on a double tap', async () => {
    await renderApp({ items: [COAT] });
    await doublePress('+1 wear: Wool coat');
    expect(screen.getByText('Already logged today — add another?')).toBeOnTheScreen();
  });
});

describe('reading the items', () => {
  const isItemsQuery = sql => sql.includes('FROM items');

  test('shows a loading state until they arrive', async () => {
    const database = await createWardrobeDatabase({ items: [COAT] });
    const { execute } = database.db;
    let finishRead;
    const pendingRead = new Promise(resolve => (finishRead = resolve));
    database.db.execute = async (sql, parameters) => {
      await (isItemsQuery(sql) && pendingRead);
      return execute(sql, parameters);
    };
    await launchApp(database);
    expect(getScreenTitle()).toBe('Wardrobe');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    finishRead();
    await advanceTime();
    expect(listRowNames()).toEqual(['Wool coat']);
  });

  test('shows a failure with a Retry that works', async () => {
    const database = await createWardrobeDatabase({ items: [COAT] });
    database.failWhen(isItemsQuery);
    await launchApp(database);
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    database.failWhen(null);
    await press('Retry');
    expect(listRowNames()).toEqual(['Wool coat']);
  });

  test('a later save does not bring back figures whose refresh failed', async () => {
    const { database } = await renderApp({ items: [COAT] });
    database.failWhen(isItemsQuery);
    await fillNewItem('Belt', '10');
    await press('Save');
    await fillNewItem('Cap', '10');
    database.failWhen(null);
    await press('Save');
    expect(listRowNames()).toEqual(['Cap', 'Belt', 'Wool coat']);
  });
});

test('a new item is listed although a search was hiding it', async () => {
  await renderApp({ items: [COAT] });
  await typeText('Name or brand', 'coat');
  await fillNewItem('Parka', '90');
  await press('Save');
  expect(listRowNames()).toEqual(['Parka', 'Wool coat']);
});
