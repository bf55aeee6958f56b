import { createI18n } from '../../src/i18n/createI18n';
import { STRINGS } from './strings';

const { t } = createI18n('en-GB');

test.each([
  ['onboarding.addFirstItem', 'Add first item'],
  ['onboarding.skip', 'Skip'],
  ['wardrobe.addWear', '+1 wear'],
  ['wardrobe.unwornOnly', 'Unworn only'],
  ['wardrobe.emptyTitle', 'Add one item to start'],
  ['itemForm.otherColour', 'Other'],
  ['items.notWorn', 'Not worn yet'],
  ['items.free', 'Gift/free'],
  ['wears.log', 'Log wear'],
  ['wears.repeatToday', 'Already logged today — add another?'],
  ['itemDetail.makeShareCard', 'Make share card'],
  ['outfits.log', 'Log outfit'],
  ['outfits.emptyTitle', 'Save an outfit you love'],
  ['outfits.needsItems', 'Needs items'],
  ['share.share', 'Share'],
  ['settings.deleteAllWord', 'DELETE'],
  ['common.undo', 'Undo'],
  ['common.saveFailed', "Couldn't save, try again"],
])('%s is exactly "%s"', (key, expectedText) => {
  expect(t(key)).toBe(expectedText);
});

test.each(['itemDetail.firstOuting', 'stats.unworn'])('%s frames unworn items kindly', key => {
  expect(t(key, { count: 2 })).toContain('ready for a first outing');
});

test('no string uses guilt wording', () => {
  const guiltWording = /wast(e|ing)|neglect|guilt|regret|shame|never worn|unused|should have/i;
  expect(STRINGS.filter(({ text }) => guiltWording.test(text))).toEqual([]);
});

test('each singular has a plural, and each plural a singular', () => {
  const listKeys = suffix =>
    STRINGS.filter(({ key }) => key.endsWith(suffix)).map(({ key }) =>
      key.slice(0, -suffix.length),
    );
  expect(listKeys('_one')).toEqual(listKeys('_other'));
});
