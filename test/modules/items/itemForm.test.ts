import {
  createItemFormValues,
  hasDuplicateName,
  parseItemForm,
} from '../../../src/modules/items/itemForm';
import { createFormatters } from '../../../src/modules/locale/formatters';
import { createItem, createItemFields, TODAY } from '../support/records';

const { formatPriceInput } = createFormatters('de-DE', 'EUR');
const EMPTY_VALUES = createItemFormValues({}, formatPriceInput);
const CONTEXT = { today: TODAY, firstWornOn: null };

function parseValues(values, context = {}) {
  return parseItemForm(
    { ...EMPTY_VALUES, name: 'Wool coat', price: '120', ...values },
    { ...CONTEXT, ...context },
  );
}

test('a name and a price are enough', () => {
  expect(parseValues({}).fields).toEqual(createItemFields());
});

test('an empty form reports both required fields at once', () => {
  expect(parseItemForm(EMPTY_VALUES, CONTEXT)).toEqual({
    fields: null,
    errors: { name: 'required', price: 'required' },
  });
});

test.each([
  [{ name: '  ' }, { name: 'required' }],
  [{ price: '-1' }, { price: 'negative' }],
  [{ purchaseDate: '2026-03-16' }, { purchaseDate: 'future' }],
  [{ priorWearCount: '10000' }, { priorWearCount: 'invalid' }],
  [{ priorWearCount: '-1' }, { priorWearCount: 'invalid' }],
  [{ priorWearCount: '1.5' }, { priorWearCount: 'invalid' }],
])('%j gives the errors %j', (values, errors) => {
  expect(parseValues(values)).toEqual({ fields: null, errors });
});

test.each([
  [
    { name: ' Coat\n', brand: ' Halden ' },
    { name: 'Coat', brand: 'Halden' },
  ],
  [
    { colour: ' ', brand: ' ', notes: '\n' },
    { colour: null, brand: null, notes: null },
  ],
  [{ purchaseDate: TODAY }, { purchaseDate: TODAY }],
  [{ priorWearCount: ' 9999 ' }, { priorWearCount: 9999 }],
  [{ priorWearCount: '١٢' }, { priorWearCount: 12 }],
])('%j is stored as %j', (values, fields) => {
  expect(parseValues(values).fields).toMatchObject(fields);
});

test.each([
  ['name', 60],
  ['brand', 40],
  ['notes', 500],
])('%s holds at most %i characters', (fieldName, maxLength) => {
  expect(parseValues({ [fieldName]: '🧥'.repeat(maxLength) }).errors).toEqual({});
  expect(parseValues({ [fieldName]: 'x'.repeat(maxLength + 1) }).errors).toEqual({
    [fieldName]: 'tooLong',
  });
});

test('the purchase date can be the day of the first wear, but no later', () => {
  const context = { firstWornOn: '2026-02-01' };

  expect(parseValues({ purchaseDate: '2026-02-01' }, context).errors).toEqual({});
  expect(parseValues({ purchaseDate: '2026-02-02' }, context).errors).toEqual({
    purchaseDate: 'afterFirstWear',
  });
});

test('the currency symbol is ignored in the price', () => {
  expect(parseValues({ price: '12,50 zł' }, { currencySymbol: 'zł' }).fields).toMatchObject({
    priceMinor: 1250,
  });
});

test.each([0, 123_456])(
  'an item priced %i is unchanged by opening and saving its form',
  priceMinor => {
    const fields = createItemFields({
      priceMinor,
      category: 'outerwear',
      colour: 'camel',
      brand: 'Halden',
      notes: 'One\nTwo',
      purchaseDate: '2024-02-29',
      priorWearCount: 1200,
    });

    expect(parseItemForm(createItemFormValues(fields, formatPriceInput), CONTEXT).fields).toEqual(
      fields,
    );
  },
);

test.each([
  [' écharpe ', true],
  ['ECHARPE', true],
  ['Écharpe 2', false],
  ['', false],
])('whether %j duplicates "Écharpe" is %s', (name, isDuplicate) => {
  expect(hasDuplicateName(name, [createItem({ name: 'Écharpe' })])).toBe(isDuplicate);
});
