import type { Day } from '../dates/day';
import { parsePrice } from '../money/price';
import type { PriceError } from '../money/price';
import { countCharacters, foldText, toAsciiDigits, validateName } from '../text/text';
import type { NameError } from '../text/text';
import { DEFAULT_CATEGORY, MAX_ITEM_LENGTHS, MAX_PRIOR_WEAR_COUNT } from './item';
import type { Category, Item, ItemFields } from './item';

export type ItemFormValues = {
  price: string;
  name: string;
  category: Category;
  colour: string;
  brand: string;
  purchaseDate: Day | null;
  priorWearCount: string;
  notes: string;
};

export type ItemFormErrors = {
  price?: PriceError;
  name?: NameError;
  brand?: 'tooLong';
  purchaseDate?: 'future' | 'afterFirstWear';
  priorWearCount?: 'invalid';
  notes?: 'tooLong';
};

type ItemFormContext = { today: Day; firstWornOn: Day | null; currencySymbol?: string };

export function createItemFormValues(
  item: Partial<ItemFields>,
  formatPriceInput: (priceMinor: number) => string,
): ItemFormValues {
  return {
    price: item.priceMinor === undefined ? '' : formatPriceInput(item.priceMinor),
    name: item.name ?? '',
    category: item.category ?? DEFAULT_CATEGORY,
    colour: item.colour ?? '',
    brand: item.brand ?? '',
    purchaseDate: item.purchaseDate ?? null,
    priorWearCount: item.priorWearCount ? String(item.priorWearCount) : '',
    notes: item.notes ?? '',
  };
}

/** Returns 0 for empty `text`, and null for anything but an integer within the limit. */
export function parsePriorWearCount(text: string): number | null {
  const digits = toAsciiDigits(text.trim());
  return /^\d*$/.test(digits) && Number(digits) <= MAX_PRIOR_WEAR_COUNT ? Number(digits) : null;
}

function validateLength(text: string, maxLength: number) {
  return countCharacters(text.trim()) > maxLength ? 'tooLong' : undefined;
}

function validatePurchaseDate(purchaseDate: Day | null, { today, firstWornOn }: ItemFormContext) {
  if (purchaseDate === null) {
    return undefined;
  }
  if (purchaseDate > today) {
    return 'future';
  }
  return firstWornOn !== null && purchaseDate > firstWornOn ? 'afterFirstWear' : undefined;
}

/** Returns the fields to store, or null `fields` when `errors` has an entry. */
export function parseItemForm(
  values: ItemFormValues,
  context: ItemFormContext,
): { fields: ItemFields | null; errors: ItemFormErrors } {
  const { priceMinor, error: priceError } = parsePrice(values.price, context.currencySymbol);
  const priorWearCount = parsePriorWearCount(values.priorWearCount);
  const errors: ItemFormErrors = {
    price: priceError ?? undefined,
    name: validateName(values.name, MAX_ITEM_LENGTHS.name) ?? undefined,
    brand: validateLength(values.brand, MAX_ITEM_LENGTHS.brand),
    purchaseDate: validatePurchaseDate(values.purchaseDate, context),
    priorWearCount: priorWearCount === null ? 'invalid' : undefined,
    notes: validateLength(values.notes, MAX_ITEM_LENGTHS.notes),
  };
  if (priceMinor === null || priorWearCount === null || Object.values(errors).some(Boolean)) {
    return { fields: null, errors };
  }
  const fields = {
    name: values.name.trim(),
    priceMinor,
    category: values.category,
    colour: values.colour.trim() || null,
    brand: values.brand.trim() || null,
    notes: values.notes.trim() || null,
    purchaseDate: values.purchaseDate,
    priorWearCount,
  };
  return { fields, errors };
}

export function hasDuplicateName(name: string, otherItems: readonly Item[]): boolean {
  const foldedName = foldText(name.trim());
  return otherItems.some(item => foldText(item.name) === foldedName);
}
