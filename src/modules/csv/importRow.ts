import type { Day } from '../dates/day';
import { DEFAULT_CATEGORY, MAX_ITEM_LENGTHS } from '../items/item';
import type { ItemFields } from '../items/item';
import { parseItemForm } from '../items/itemForm';
import type { ItemFormErrors, ItemFormValues } from '../items/itemForm';
import { truncateText } from '../text/text';
import type { ColumnMapping } from './columnMapping';
import type { DateCell, DateOrder } from './dateCell';
import type { ImportField } from './headers';
import { readNumberCell } from './numberCell';
import type { DecimalMark } from './numberCell';
import { getCell } from './table';
import type { TableRow } from './table';
import { readBooleanCell, readCategoryCell, readColourCell } from './wordCell';

/** The field whose cell each kind of problem quotes. */
const PROBLEM_FIELDS = {
  extraCells: 'name',
  nameMissing: 'name',
  nameTooLong: 'name',
  priceMissing: 'price',
  priceInvalid: 'price',
  priceNegative: 'price',
  priceTooManyDecimals: 'price',
  priceTooLarge: 'price',
  priceAmbiguous: 'price',
  brandTooLong: 'brand',
  dateIncomplete: 'purchaseDate',
  dateInvalid: 'purchaseDate',
  dateInFuture: 'purchaseDate',
  notesTooLong: 'notes',
  wearCountInvalid: 'wearCount',
  wearCountAmbiguous: 'wearCount',
  archivedInvalid: 'archived',
} as const satisfies Record<string, ImportField>;

type ProblemCause = keyof typeof PROBLEM_FIELDS;
type RowProblem = { cause: ProblemCause; field: ImportField; value: string };

export type ImportItem = Omit<ItemFields, 'priceMinor'> & {
  priceMinor: number | null;
  isArchived: boolean;
};

export type ImportRow = {
  rowNumber: number;
  /** Null when the row cannot become an item. `problems` then gives the cause. */
  item: ImportItem | null;
  /** The category cell, when it names none of the app's categories. */
  unknownCategory: string | null;
  problems: RowProblem[];
};

type RowContext = {
  columns: ColumnMapping;
  today: Day;
  datesByValue: ReadonlyMap<string, DateCell>;
  dateOrder: DateOrder;
  priceDecimalMark: DecimalMark | null;
  countDecimalMark: DecimalMark | null;
};

const PRICE_CAUSES = {
  required: 'priceMissing',
  invalid: 'priceInvalid',
  negative: 'priceNegative',
  tooManyDecimals: 'priceTooManyDecimals',
  tooLarge: 'priceTooLarge',
} as const;

function getDay(date: DateCell, dateOrder: DateOrder): Day | null {
  if (date.kind === 'ambiguous') {
    return date.days[dateOrder];
  }
  return date.kind === 'exact' ? date.day : null;
}

/** Shortens or clears each value that has an error. The zero price is only a placeholder. */
function repairValues(values: ItemFormValues, errors: ItemFormErrors): ItemFormValues {
  return {
    ...values,
    name: truncateText(values.name, MAX_ITEM_LENGTHS.name),
    brand: truncateText(values.brand, MAX_ITEM_LENGTHS.brand),
    notes: truncateText(values.notes, MAX_ITEM_LENGTHS.notes),
    price: errors.price ? '0' : values.price,
    purchaseDate: errors.purchaseDate ? null : values.purchaseDate,
    priorWearCount: errors.priorWearCount ? '' : values.priorWearCount,
  };
}

/** Validates `row` by the item form's rules. */
export function readImportRow(row: TableRow, context: RowContext): ImportRow {
  const getField = (field: ImportField) => getCell(row, context.columns[field]);
  const createProblem = (cause: ProblemCause) => {
    const field = PROBLEM_FIELDS[cause];
    return { cause, field, value: getField(field) };
  };

  const price = readNumberCell(getField('price'), context.priceDecimalMark);
  const wearCount = readNumberCell(getField('wearCount'), context.countDecimalMark);
  const date = context.datesByValue.get(getField('purchaseDate')) ?? { kind: 'empty' };
  const category = readCategoryCell(getField('category'));
  const isArchived = readBooleanCell(getField('archived'));
  const values = {
    name: getField('name').replace(/[\n\t]+/g, ' '),
    price: price.text,
    category: category ?? DEFAULT_CATEGORY,
    colour: readColourCell(getField('colour')),
    brand: getField('brand'),
    purchaseDate: getDay(date, context.dateOrder),
    priorWearCount: wearCount.text,
    notes: getField('notes'),
  };
  const formContext = { today: context.today, firstWornOn: null };
  const { fields: validFields, errors } = parseItemForm(values, formContext);
  const fields = validFields ?? parseItemForm(repairValues(values, errors), formContext).fields;

  const { rowNumber, hasExtraCells } = row;
  if (hasExtraCells || fields === null) {
    const problems = [createProblem(hasExtraCells ? 'extraCells' : 'nameMissing')];
    return { rowNumber, item: null, unknownCategory: null, problems };
  }
  const causes: (ProblemCause | false | undefined)[] = [
    errors.name && 'nameTooLong',
    errors.price ? PRICE_CAUSES[errors.price] : price.isAmbiguous && 'priceAmbiguous',
    errors.brand && 'brandTooLong',
    date.kind === 'incomplete' && 'dateIncomplete',
    date.kind === 'invalid' && 'dateInvalid',
    errors.purchaseDate && 'dateInFuture',
    errors.notes && 'notesTooLong',
    errors.priorWearCount ? 'wearCountInvalid' : wearCount.isAmbiguous && 'wearCountAmbiguous',
    isArchived === null && 'archivedInvalid',
  ];
  return {
    rowNumber,
    item: {
      ...fields,
      priceMinor: errors.price ? null : fields.priceMinor,
      isArchived: isArchived ?? false,
    },
    unknownCategory: category === null ? getField('category') || null : null,
    problems: causes.filter(cause => typeof cause === 'string').map(createProblem),
  };
}
