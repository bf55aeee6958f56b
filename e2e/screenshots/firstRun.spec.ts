import { defineScene } from './scene';

defineScene('onboarding', async ({ open, tap, type, capture }) => {
  await open();
  await capture('onboarding-1');
  await tap('Next');
  await capture('onboarding-2');
  await tap('Next');
  await capture('onboarding-3');
  await tap('More…');
  await capture('onboarding-currency-sheet');
  await type('Search currencies', 'zzz');
  await capture('onboarding-currency-no-match');
});

defineScene('empty and one item', async ({ open, tap, addItem, capture }) => {
  await open();
  await tap('Skip');
  await capture('empty-wardrobe');
  await tap('Outfits');
  await capture('empty-outfits');
  await tap('Stats');
  await capture('empty-stats');
  await addItem('Green jumper', '45');
  await capture('one-item-stats');
  await tap('Wardrobe');
  await capture('one-item-wardrobe');
  await tap(/^Green jumper · /);
  await capture('one-item-unworn');
  await tap('Share card');
  await capture('one-item-card');
  await tap('Outfit win');
  await capture('one-item-card-needs-outfit');
  await tap('Back', 'Log wear');
  await capture('one-item-first-wear');
  await tap('Back', 'Before you buy');
  await capture('one-item-forecast');
});

defineScene('item form', async ({ open, tap, type, capture }) => {
  await open();
  await tap('Skip', 'Add item');
  await capture('form-empty');
  await type('Price', '1,234');
  await tap('Save');
  await capture('form-errors');
  await type('Price', '120.00');
  await type('Name', 'Wool coat');
  await tap('Outerwear', 'Camel');
  await capture('form-filled');
  await tap(/^More details/, 'Purchase date');
  await type('Date', '2024-10-28');
  await capture('form-date-sheet');
  await tap('Done', 'About monthly');
  await capture('form-more-details');
  await tap('Cancel');
  await capture('form-discard');
});
