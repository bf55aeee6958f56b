import { splitWords } from '../text/text';
import type { Item } from './item';

export const ITEM_COLOURS = {
  black: '#1E1F24',
  grey: '#8E93A3',
  white: '#F7F5F0',
  beige: '#D8C3A0',
  camel: '#B98A55',
  brown: '#7A4E32',
  navy: '#26324F',
  denim: '#3F6296',
  blue: '#8DB8E8',
  teal: '#2E9C94',
  green: '#6B8450',
  yellow: '#E9C14B',
  orange: '#E0813C',
  red: '#C73E4A',
  burgundy: '#7B2D42',
  pink: '#E79AB0',
  purple: '#7B5BB5',
} as const;

type PaletteColour = keyof typeof ITEM_COLOURS;
export const PALETTE_COLOURS = Object.keys(ITEM_COLOURS) as PaletteColour[];

const FALLBACK_COLOUR = '#B7AEDC';

const HEX_BY_WORD = new Map<string, string>([
  ...Object.entries(ITEM_COLOURS),
  ['gray', ITEM_COLOURS.grey],
  ['charcoal', ITEM_COLOURS.grey],
  ['silver', ITEM_COLOURS.grey],
  ['cream', ITEM_COLOURS.white],
  ['ivory', ITEM_COLOURS.white],
  ['tan', ITEM_COLOURS.camel],
  ['khaki', ITEM_COLOURS.beige],
  ['olive', ITEM_COLOURS.green],
  ['gold', ITEM_COLOURS.yellow],
  ['mustard', ITEM_COLOURS.yellow],
  ['rust', ITEM_COLOURS.orange],
  ['maroon', ITEM_COLOURS.burgundy],
]);

export function isPaletteColour(colour: string): colour is PaletteColour {
  return Object.hasOwn(ITEM_COLOURS, colour);
}

/** Returns the hex value of the first colour word in the item's `colour`, or else in its `name`. */
export function getItemColour({ colour, name }: Pick<Item, 'colour' | 'name'>): string {
  const words = splitWords(`${colour ?? ''} ${name}`);
  return words.map(word => HEX_BY_WORD.get(word)).find(Boolean) ?? FALLBACK_COLOUR;
}
