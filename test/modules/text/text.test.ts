import {
  compareNames,
  countCharacters,
  createSearchMatcher,
  joinDetails,
  toAsciiDigits,
  validateName,
} from '../../../src/modules/text/text';

test('names sort without regard to case or accents, and numbers by value', () => {
  expect(['Tee 10', 'fleece', 'Écharpe', 'Tee 2', 'anorak'].sort(compareNames)).toEqual([
    'anorak',
    'Écharpe',
    'fleece',
    'Tee 2',
    'Tee 10',
  ]);
});

test.each([
  ['verane', 'Atelier Vérane', true],
  ['VÉRANE', 'Atelier Verane', true],
  ['coat wool', 'Wool coat', true],
  ["gran's", 'Gran’s scarf', true],
  ['صوف', 'معطف صوف', true],
  ['🧥', 'Party 🧥', true],
  ['   ', 'Wool coat', true],
  ['wool hat', 'Wool coat', false],
  ['.*', 'Wool coat', false],
  ['%', 'Wool coat', false],
])('whether a search for %j matches %j is %s', (query, text, isMatch) => {
  expect(createSearchMatcher(query)(text)).toBe(isMatch);
});

test('an emoji counts as one character', () => {
  expect(countCharacters('a🧥')).toBe(2);
});

test.each([
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '၀၁၂၃၄၅၆၇၈၉',
  '０１２３４５６７８９',
])('%s converts to ASCII digits', digits => {
  expect(toAsciiDigits(digits)).toBe('0123456789');
});

test('joined details omit the missing parts', () => {
  expect(joinDetails(null, 'Halden', '', false, 'Outerwear', undefined)).toBe('Halden · Outerwear');
});

test.each([
  ['', 'required'],
  [' \n\t', 'required'],
  ['  abc  ', null],
  ['🧥🧥🧥', null],
  ['abcd', 'tooLong'],
])('the name %j with a maximum length of 3 gives the error %s', (name, error) => {
  expect(validateName(name, 3)).toBe(error);
});
