import { getItemColour, isPaletteColour, ITEM_COLOURS } from '../../../src/modules/items/colours';

test.each([
  ['navy', 'Red coat', 'navy'],
  ['Dusty Pink', 'Coat', 'pink'],
  [null, 'Black and white scarf', 'black'],
  ['Speckled', 'Green jumper', 'green'],
  ['gray', 'Coat', 'grey'],
  [null, 'Tan boots', 'camel'],
])('the colour %j with the name %j is drawn %s', (colour, name, paletteColour) => {
  expect(getItemColour({ colour, name })).toBe(ITEM_COLOURS[paletteColour]);
});

test.each(['Tank top', 'Tailored trousers', 'constructor', '🧥'])(
  '%s has no colour word, and is drawn lavender',
  name => {
    expect(getItemColour({ colour: null, name })).toBe('#B7AEDC');
  },
);

test('only a palette key is a palette colour', () => {
  expect(['navy', 'Navy', 'gray', 'constructor'].filter(isPaletteColour)).toEqual(['navy']);
});
