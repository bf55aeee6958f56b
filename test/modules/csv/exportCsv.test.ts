import fc from 'fast-check';
import {
  serializeItems,
  serializeOutfits,
  serializeWears,
} from '../../../src/modules/csv/exportCsv';
import { CATEGORIES } from '../../../src/modules/items/item';
import { resolveOutfit } from '../../../src/modules/outfits/outfit';
import { importText, readFixture } from './support';

/** A strict RFC 4180 reader that shares no code with papaparse. */
function parseStrictCsv(fileText) {
  const text = fileText.slice(1);
  const field = /(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/y;
  const rows = [[]];
  while (field.lastIndex < text.length) {
    const [, quoted, plain, terminator] = field.exec(text);
    rows.at(-1).push(plain ?? quoted.replaceAll('""', '"'));
    if (terminator !== ',') {
      rows.push([]);
    }
  }
  return rows.slice(0, -1);
}

function createItem(overrides) {
  return {
    id: 'coat',
    name: 'Wool coat',
    priceMinor: 12000,
    category: 'outerwear',
    colour: null,
    brand: null,
    notes: null,
    purchaseDate: null,
    priorWearCount: 0,
    archivedAt: null,
    createdAt: new Date(2026, 8, 3, 12).toISOString(),
    wearCount: 0,
    lastWornOn: null,
    ...overrides,
  };
}

const coat = createItem({
  colour: 'camel',
  brand: 'Sézane',
  notes: 'Warm, "very" warm 🧥\nDry clean',
  purchaseDate: '2024-10-28',
  priorWearCount: 5,
  wearCount: 7,
  lastWornOn: '2027-01-15',
});
const scarf = createItem({
  id: 'scarf',
  name: '=Scarf',
  priceMinor: 0,
  category: 'accessories',
  notes: '- hand wash\n- dry flat',
  archivedAt: '2026-12-01T10:00:00.000Z',
});

describe('Items export', () => {
  test('matches the reference file', () => {
    expect(serializeItems([coat, scarf])).toBe(readFixture('items-export.csv'));
  });

  test('keeps accents, emoji, commas, quotes and line breaks for another parser', () => {
    const [headers, row] = parseStrictCsv(serializeItems([coat]));
    expect(row[headers.indexOf('Brand')]).toBe('Sézane');
    expect(row[headers.indexOf('Notes')]).toBe('Warm, "very" warm 🧥\nDry clean');
  });

  test.each(['=1+1', '+44', '-2', '@SUM(A1)', '=1\n+2', '＝1'])('guards the text %j', notes => {
    const [headers, row] = parseStrictCsv(serializeItems([createItem({ notes })]));
    expect(row[headers.indexOf('Notes')]).toBe(`'${notes}`);
  });

  test('of an empty wardrobe is only the header row', () => {
    expect(parseStrictCsv(serializeItems([]))).toHaveLength(1);
  });

  test('imports back with the same fields, archived state and wear count', async () => {
    const fragment = fc.constantFrom(...`a Z é 👗 , ; " ' = - + @ 7 Total Name`.split(' '), ' ');
    const createText = unit => fc.string({ unit, maxLength: 8 }).map(text => text.trim() || null);
    const line = createText(fragment);
    const fields = fc.record({
      name: line.filter(Boolean),
      priceMinor: fc.integer({ min: 0, max: 10_000_000 }),
      category: fc.constantFrom(...CATEGORIES),
      colour: line,
      brand: line,
      notes: createText(fc.oneof(fragment, fc.constantFrom('\n', '\t'))),
      purchaseDate: fc.constantFrom(null, '2024-02-29', '1999-03-04'),
      priorWearCount: fc.integer({ min: 0, max: 9999 }),
      isArchived: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(fields, { minLength: 1 }), async expectedItems => {
      const summaries = expectedItems.map(item =>
        createItem({
          ...item,
          priorWearCount: Math.floor(item.priorWearCount / 2),
          wearCount: item.priorWearCount,
          archivedAt: item.isArchived ? scarf.archivedAt : null,
        }),
      );
      const { items, problems } = await importText(serializeItems(summaries));
      expect({ items, problems }).toEqual({ items: expectedItems, problems: [] });
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test('the Wears export lists dates oldest first, with the item and the outfit', () => {
  const wears = [
    { itemId: 'coat', wornOn: '2027-01-15', outfitLogId: 'log' },
    { itemId: 'scarf', wornOn: '2026-11-02', outfitLogId: null },
  ];
  const text = serializeWears(wears, [coat, scarf], [{ id: 'log', presetName: 'Office, Monday' }]);
  expect(parseStrictCsv(text)).toEqual([
    ['Date', 'Item', 'Outfit'],
    ['2026-11-02', "'=Scarf", ''],
    ['2027-01-15', 'Wool coat', 'Office, Monday'],
  ]);
});

test('the Outfits export lists the members, cost per wear and logs', () => {
  const itemsById = new Map([coat, scarf].map(item => [item.id, item]));
  const preset = {
    name: 'Office',
    itemIds: ['coat', 'scarf'],
    logCount: 2,
    lastLoggedOn: '2027-01-15',
  };
  expect(parseStrictCsv(serializeOutfits([resolveOutfit(preset, itemsById)]))).toEqual([
    ['Outfit', 'Items', 'Item count', 'Cost per wear', 'Times logged', 'Last logged'],
    ['Office', 'Wool coat | =Scarf', '2', '17.14', '2', '2027-01-15'],
  ]);
});
