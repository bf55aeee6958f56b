import { screen } from '@testing-library/react-native';
import { listItemSummaries } from '../../src/db/itemRepository';
import { createPickedFile } from '../fakes/fakeServices';
import { advanceTime, doublePress, getControl, press, typeText } from '../support/actions';
import { renderApp, renderFreshInstall } from '../support/renderApp';
import { countRows, getRowLabel, listRowNames } from '../support/wardrobeActions';
import { COAT, TEE } from '../support/wardrobeFixture';

const TWO_ITEMS = 'Name,Price,Wears\nLinen shirt,40,8\nSun hat,15,';

async function openImport(wardrobe?) {
  const services = await renderApp(wardrobe);
  await press('Settings');
  await press('Import from CSV');
  return services;
}

async function chooseFile({ filePicker }, file) {
  filePicker.pickFile.mockResolvedValueOnce(file);
  await press(/^Choose (a|another) file$/);
}

async function openReview(text, wardrobe?) {
  const services = await openImport(wardrobe);
  await chooseFile(services, createPickedFile('wardrobe.csv', text));
  return services;
}

function listStoredItems({ database }) {
  return listItemSummaries(database.db);
}

function createLongFile(rowCount) {
  return `Name,Price\n${'Socks,4\n'.repeat(rowCount)}`;
}

describe('choosing a file', () => {
  test.each([
    ['a workbook', 'PK\u0003\u0004\0', /This is a workbook.*Save it as CSV UTF-8/],
    ['another encoding', 'Name\nS\ufffdzane top', /isn't UTF-8 text\. Save it as CSV UTF-8/],
    ['an empty file', '', /This file is empty/],
    ['a table with no names', 'Price,Brand\n5,Alba', /no item names.*column headed “Name”/],
    ['a table with no rows', 'Name,Price\n', /headings but no items/],
    ['an unclosed quote', 'Name,Price\n"Hat,5\nBelt,6', /^Row 2 has a quotation mark/],
    ['too many rows', createLongFile(10_001), /over the limit of 10,000 rows/],
  ])('%s is refused with its cause', async (_, text, expectedMessage) => {
    await openReview(text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('a file above 5 MB is refused before it is read', async () => {
    const file = createPickedFile('large.csv', TWO_ITEMS, 5 * 1024 * 1024 + 1);
    await chooseFile(await openImport(), file);
    expect(screen.getByText(/over the 5 MB limit/)).toBeVisible();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a file that cannot be read is refused', async () => {
    const file = createPickedFile('remote.csv', TWO_ITEMS);
    file.readText.mockRejectedValueOnce(new Error('ENOENT'));
    await chooseFile(await openImport(), file);
    expect(screen.getByText(/^Couldn't read that file/)).toBeVisible();
  });

  test('cancelling the picker changes nothing', async () => {
    await chooseFile(await openImport(), null);
    expect(screen.getByText('Bring your spreadsheet')).toBeVisible();
  });

  test('another file can follow a refused one', async () => {
    await chooseFile(await openReview(''), createPickedFile('fixed.csv', TWO_ITEMS));
    expect(getControl('Import 2 items')).toBeEnabled();
  });
});

describe('the review', () => {
  test('previews the items and writes nothing', async () => {
    const services = await openReview(TWO_ITEMS);
    expect(screen.getByText('Linen shirt')).toBeVisible();
    expect(screen.getByText('£40.00')).toBeVisible();
    expect(await countRows(services, 'items')).toBe(0);
  });

  test('lists a problem by row number and cause', async () => {
    await openReview('Name,Price,Purchase date\nHat,5,\nBelt,6,11/2022');
    expect(screen.getByText('Row 3')).toBeVisible();
    expect(screen.getByText(/^“11\/2022” isn't a full date/)).toBeVisible();
  });

  test('names a total row', async () => {
    await openReview(`${TWO_ITEMS}\nTotal,55,8`);
    expect(screen.getByText('Row 4 is a total, not an item.')).toBeVisible();
  });

  test('lets another column feed a field', async () => {
    const services = await openReview('Name,Price,Sale\nHat,20,12');
    await press('Columns');
    await press('Price · Price');
    await press('Sale · 12');
    await press('Import 1 item');
    expect(await listStoredItems(services)).toMatchObject([{ priceMinor: 1200 }]);
  });

  test('maps an unknown category for all of its rows', async () => {
    const services = await openReview('Name,Price,Type\nJumper,30,Knits\nCardigan,40,knits');
    await press('Knits · Other');
    await press('Tops');
    await press('Import 2 items');
    expect(await listStoredItems(services)).toMatchObject([
      { category: 'tops' },
      { category: 'tops' },
    ]);
  });

  test('mounts only part of a long file', async () => {
    await openReview(createLongFile(400));
    expect(screen.getAllByText('Socks').length).toBeLessThan(100);
  });
});

describe('an ambiguous date order', () => {
  const text = 'Name,Price,Purchased\nScarf,15,01/02/2025';

  test("is preselected from the device's region", async () => {
    const locale = { languageTag: 'en-US', countryCode: 'US', currencyCode: 'USD' };
    await openReview(text, { locale });
    expect(getControl('Jan 2, 2025')).toBeChecked();
  });

  test("follows the user's answer", async () => {
    const services = await openReview(text);
    await press('2 Jan 2025');
    await press('Import 1 item');
    expect(await listStoredItems(services)).toMatchObject([{ purchaseDate: '2025-01-02' }]);
  });
});

describe('a row with no price', () => {
  const text = 'Name,Price\nHat,5\nBelt,\nScarf,';

  async function typeBeltPrice(price) {
    await press('Add price for Belt, row 3');
    await typeText('Price', price);
    await press('Use this price');
  }

  async function importPrices(services) {
    await press(/^Import \d/);
    return (await listStoredItems(services)).map(item => [item.name, item.priceMinor]);
  }

  test('is left out by default', async () => {
    expect(await importPrices(await openReview(text))).toEqual([['Hat', 500]]);
  });

  test('takes a typed price', async () => {
    const services = await openReview(text);
    await typeBeltPrice('12,50');
    expect(await importPrices(services)).toContainEqual(['Belt', 1250]);
  });

  test('shows the error of an invalid typed price', async () => {
    await openReview(text);
    await typeBeltPrice('1,234');
    expect(screen.getByText(/at most 2 decimals/)).toBeOnTheScreen();
  });

  test('can be a gift', async () => {
    const services = await openReview(text);
    await press('Add price for Belt, row 3');
    await press('Gift/free');
    expect(await importPrices(services)).toContainEqual(['Belt', 0]);
  });

  test('can be left out again', async () => {
    const services = await openReview(text);
    await typeBeltPrice('12');
    await press('Edit price for Belt, row 3');
    await press('Leave out');
    expect(await importPrices(services)).toEqual([['Hat', 500]]);
  });

  test('keeps its typed price when all the others become gifts', async () => {
    const services = await openReview(`${text}\nGloves,`);
    await typeBeltPrice('12');
    await press('All Gift/free');
    expect(await importPrices(services)).toEqual([
      ['Hat', 500],
      ['Belt', 1200],
      ['Scarf', 0],
      ['Gloves', 0],
    ]);
  });
});

describe('a row that matches an existing item', () => {
  const text = 'Name,Price\nWool coat,120';

  test('is skipped by default', async () => {
    await openReview(text, { items: [COAT] });
    expect(screen.getByText('Already in your wardrobe.')).toBeVisible();
    expect(getControl('Nothing to import')).toBeDisabled();
  });

  test('can be imported too', async () => {
    await openReview(text, { items: [COAT] });
    await press('Import duplicates too');
    await press('Import 1 item');
    expect(listRowNames()).toEqual(['Wool coat', 'Wool coat']);
  });
});

describe('confirming', () => {
  test('opens the Wardrobe with the items and a toast', async () => {
    await openReview(TWO_ITEMS);
    await press('Import 2 items');
    expect(screen.getByText('2 items imported')).toBeOnTheScreen();
    expect(getRowLabel('Linen shirt')).toContain('£5.00 per wear · 8 wears');
  });

  test('works from the last onboarding panel', async () => {
    const services = await renderFreshInstall();
    await press('Next');
    await press('Next');
    await press(/^Import/);
    await chooseFile(services, createPickedFile('wardrobe.csv', TWO_ITEMS));
    await press('Import 2 items');
    expect(listRowNames()).toEqual(['Linen shirt', 'Sun hat']);
  });

  test('twice in a row writes once', async () => {
    const services = await openReview(TWO_ITEMS);
    await doublePress('Import 2 items');
    expect(await countRows(services, 'items')).toBe(2);
  });

  test('shows progress while it writes', async () => {
    const { database } = await openReview(TWO_ITEMS);
    jest.spyOn(database.db, 'transaction').mockReturnValueOnce(new Promise(() => {}));
    await press('Import 2 items');
    expect(screen.getByRole('progressbar', { name: 'Importing your items…' })).toBeOnTheScreen();
  });

  test('stores nothing when a later statement fails', async () => {
    const services = await openReview(createLongFile(1001));
    await advanceTime();
    let insertCount = 0;
    services.database.failWhen(sql => sql.startsWith('INSERT') && ++insertCount === 2);
    await press('Import 1,001 items');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(await countRows(services, 'items')).toBe(0);
  });

  test("after a failed write keeps the user's decisions", async () => {
    const services = await openReview('Name,Price\nHat,\nBelt,');
    await press('All Gift/free');
    services.database.failNextWrite();
    await press('Import 2 items');
    await press('Import 2 items');
    expect(listRowNames()).toEqual(['Belt', 'Hat']);
  });

  test("restores the app's own Items export on another phone", async () => {
    const archivedTee = { ...TEE, notes: '- hand wash', archivedAt: '2027-01-01T12:00:00.000Z' };
    const { files } = await renderApp({ items: [{ ...COAT, priorWearCount: 3 }, archivedTee] });
    await press('Settings');
    await press(/^Export as CSV/);
    await press(/^Items ·/);
    screen.unmount();

    const services = await openReview(files.sharedFiles[0].content);
    await press('Import 2 items');
    expect(await listStoredItems(services)).toMatchObject([
      { name: 'Wool coat', priceMinor: 12000, wearCount: 5, archivedAt: null },
      { name: 'Tee', notes: '- hand wash', wearCount: 4, archivedAt: expect.any(String) },
    ]);
  });
});

describe('leaving the review', () => {
  test('asks nothing when it is unchanged', async () => {
    await openReview(TWO_ITEMS);
    await press('Cancel');
    expect(screen.queryByText('Review import')).toBeNull();
  });

  test.each([
    ['Keep editing', true],
    ['Discard', false],
  ])('after an edit asks, and "%s" decides', async (answer, isReviewExpected) => {
    await openReview('Name,Price\nHat,\nBelt,');
    await press('All Gift/free');
    await press('Cancel');
    await press(answer);
    expect(screen.queryByText('Review import') !== null).toBe(isReviewExpected);
  });
});
