import { isPaletteColour } from '../items/colours';
import { CATEGORIES } from '../items/item';
import type { Category } from '../items/item';
import { foldText } from '../text/text';

const CATEGORY_BY_NAME = new Map<string, Category>([
  ...CATEGORIES.map(category => [category, category] as const),
  ['top', 'tops'],
  ['bottom', 'bottoms'],
  ['dress', 'dresses'],
  ['shoe', 'shoes'],
  ['footwear', 'shoes'],
  ['bag', 'bags'],
  ['accessory', 'accessories'],
  ['sportswear', 'activewear'],
  ['others', 'other'],
]);

const TRUE_WORDS = /^(yes|y|true|1|x|archived)$/i;
const FALSE_WORDS = /^(no|n|false|0|)$/i;

/** Returns null unless `cell` is the name of one of the app's categories. */
export function readCategoryCell(cell: string): Category | null {
  return CATEGORY_BY_NAME.get(foldText(cell).replace(/[ -]/g, '')) ?? null;
}

/** Returns the palette key that `cell` names, or else `cell` as free text. */
export function readColourCell(cell: string): string {
  const key = cell.toLowerCase();
  return isPaletteColour(key) ? key : cell;
}

/** An empty `cell` is false. Returns null for an unknown word. */
export function readBooleanCell(cell: string): boolean | null {
  if (FALSE_WORDS.test(cell)) {
    return false;
  }
  return TRUE_WORDS.test(cell) ? true : null;
}
