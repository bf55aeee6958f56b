import { foldText, splitWords } from '../text/text';
import { isCurrencyName } from './numberCell';

/** In order of precedence: a column that two fields could use goes to the earlier one. */
export const IMPORT_FIELDS = [
  'name',
  'price',
  'category',
  'brand',
  'colour',
  'purchaseDate',
  'notes',
  'wearCount',
  'archived',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Most specific first. A `?` marks a header that spreadsheets also use for other content. */
const HEADER_NAMES: Record<ImportField, string> = {
  name: `item name, name, product name, item, items, garment, piece, clothing item, clothing,
    clothes, article, product, title, item description, description, what`,
  price: `price paid, purchase price, purchase cost, amount paid, price, item price, item cost,
    initial cost, total cost, cost?, paid?, bought for?, amount?, spent?, original price, value?`,
  category: `category, categories, item category, type, item type, clothing type, garment type,
    kind, group, section`,
  brand: 'brand, brand name, designer, label, make, maker, manufacturer, store, shop, retailer',
  colour: 'colour, color, colours, colors, main colour, main color, primary colour, primary color',
  purchaseDate: `purchase date, date purchased, date of purchase, purchased on, date bought,
    bought on, date acquired, acquired on, acquisition date, order date, owned since, purchased?,
    bought?, acquired?, date?`,
  notes: 'notes, note, comments, comment, remarks, details, description, item description, memo',
  wearCount: `total wears, total times worn, wear count, times worn, number of wears, no of wears,
    num wears, of wears, number of times worn, of times worn, wears, days worn, uses, times used,
    worn?, wear?, earlier wears, prior wear count`,
  archived: 'archived, is archived, retired?',
};

type HeaderMatch = {
  field: ImportField;
  /** Lower is better. */
  rank: number;
  /** Whether the column counts only when some of its values suit `field`. */
  needsValidValues: boolean;
};

/** Ranks a header with a number, such as `Wears 2025`, below every header without one. */
const NUMBERED_RANK_OFFSET = 100;
const BRACKETED_TEXT = /[([（][^()[\]（）]*[)\]）]/g;
const RATE_QUALIFIER = /\bper\b|\/\s*(wear|use|day|week|month|year)|\bcpw\b/;

const MATCHES_BY_KEY = new Map<string, HeaderMatch[]>();
for (const field of IMPORT_FIELDS) {
  HEADER_NAMES[field].split(',').forEach((name, rank) => {
    const key = splitWords(name).join('');
    const match = { field, rank, needsValidValues: name.endsWith('?') };
    MATCHES_BY_KEY.set(key, [...(MATCHES_BY_KEY.get(key) ?? []), match]);
  });
}

/** Returns the fields that `header` can name, ignoring case, punctuation and a currency. */
export function matchHeader(header: string): HeaderMatch[] {
  if (RATE_QUALIFIER.test(foldText(header))) {
    return [];
  }
  const words = splitWords(header.replace(BRACKETED_TEXT, ' '));
  const key = words.filter(word => word !== 'in' && !isCurrencyName(word)).join('');
  const matches = MATCHES_BY_KEY.get(words.join('')) ?? MATCHES_BY_KEY.get(key) ?? [];
  const rankOffset = /\d/.test(header) ? NUMBERED_RANK_OFFSET : 0;
  return matches.map(match => ({ ...match, rank: match.rank + rankOffset }));
}
