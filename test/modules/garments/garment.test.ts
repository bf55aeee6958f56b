import { getGarment } from '../../../src/modules/garments/garment';

function getShape(category, name) {
  return getGarment({ category, name, colour: null }).shape;
}

test.each([
  ['tops', 'tee'],
  ['bottoms', 'trousers'],
  ['dresses', 'dress'],
  ['outerwear', 'coat'],
  ['shoes', 'sneaker'],
  ['bags', 'bag'],
  ['accessories', 'scarf'],
  ['activewear', 'tank'],
  ['other', 'hanger'],
])('the default shape for %s is %s', (category, shape) => {
  expect(getShape(category, 'My favourite')).toBe(shape);
});

test.each([
  ['tops', 'Oxford SHIRT', 'shirt'],
  ['tops', 'White T-shirt', 'tee'],
  ['tops', 'Merino jumper', 'sweater'],
  ['bottoms', 'Denim shorts', 'shorts'],
  ['outerwear', 'Navy blazer', 'jacket'],
  ['shoes', 'Chelsea boots', 'boot'],
  ['activewear', 'Running leggings', 'trousers'],
  ['other', 'Wool coat', 'coat'],
  ['other', 'Straight jeans', 'trousers'],
  ['other', 'Shirt dress', 'dress'],
  ['other', 'Dress shirt', 'shirt'],
])('in %s, "%s" is drawn as %s', (category, name, shape) => {
  expect(getShape(category, name)).toBe(shape);
});

test('a word from another category is ignored', () => {
  expect(getShape('bags', 'Boot')).toBe('bag');
});

test.each(['Waistcoat', 'Chatty', 'constructor', '🧥'])('%s holds no whole garment word', name => {
  expect(getShape('other', name)).toBe('hanger');
});
