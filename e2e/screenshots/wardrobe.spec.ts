import { defineScene } from './scene';

defineScene('wardrobe', async ({ open, tap, type, capture }) => {
  await open('demo');
  await capture('wardrobe');
  await tap(/Sort by$/);
  await capture('wardrobe-sort-sheet');
  await tap('Most worn', '+1 wear: Grey hoodie');
  await capture('wardrobe-toast');
  await tap(/^\+1 wear: Grey hoodie/);
  await capture('wardrobe-same-day');
  await tap('Cancel');
  await type('Name or brand', 'ball gown');
  await capture('wardrobe-no-match');
  await tap('Clear filters', 'Archived');
  await capture('wardrobe-archived');
  await tap(/ per wear · /);
  await capture('item-archived');
});

defineScene('item detail', async ({ open, openItem, tap, type, swipeLeft, scrollBy, capture }) => {
  await open('demo');
  await openItem('Wool coat');
  await capture('item');
  await tap('Log on another day');
  await type('Date', '2099-01-01');
  await tap('Done');
  await capture('item-date-error');
  await tap('Log wear');
  await swipeLeft('Today');
  await capture('item-swipe');
  await scrollBy(3000);
  await capture('item-end');
  await tap('Delete item');
  await capture('item-delete');
  await tap('Cancel', 'Show all wears');
  await capture('item-history');
});

defineScene('outfits', async ({ open, tap, scrollBy, capture }) => {
  await open('demo');
  await tap('Outfits');
  await capture('outfits');
  await scrollBy(3000);
  await capture('outfits-needs-items');
  await tap(/^Office · /);
  await capture('outfit');
  await tap('Edit');
  await capture('outfit-form');
  await tap('Cancel', 'Back', 'New outfit', 'Save');
  await capture('outfit-form-errors');
});

defineScene('calendar and forecast', async ({ open, tap, type, capture }) => {
  await open('demo');
  await tap('Calendar');
  await capture('calendar');
  await tap('Previous month');
  await capture('calendar-previous-month');
  await tap('Next month', 'Log what you wore', /^Cotton tee · /);
  await capture('calendar-log');
  await type('Search your items', 'merino');
  await tap(/^Merino jumper · /);
  await capture('calendar-log-search');
  await tap('Log 2 items');
  await capture('calendar-same-day');
  await tap('Log all');
  await capture('calendar-logged');
  await tap('Back', 'Before you buy');
  await type('Price', '180');
  await tap(/^Category/, 'Shoes');
  await capture('forecast');
});

defineScene('stats and cards', async ({ open, tap, download, saveFile, scrollBy, capture }) => {
  await open('demo');
  await tap('Stats');
  await capture('stats');
  await scrollBy(1000);
  await capture('stats-rankings');
  await scrollBy(3000);
  await capture('stats-categories');
  await tap('Share card');
  await saveFile('png-wardrobe', await download('Share'));
  await tap('Item win');
  await capture('card-no-subject');
  await tap('Choose an item');
  await capture('card-item-sheet');
  await tap(/^Wool coat/);
  await capture('card');
  await saveFile('png-item', await download('Share'));
  await tap('Outfit win', 'Choose an outfit', /^Office/);
  await saveFile('png-outfit', await download('Share'));
  await tap('Item win', 'Hide price');
  await saveFile('png-item-price-hidden', await download('Share'));
});

defineScene(
  'longest names and largest amounts',
  async ({ open, openItem, tap, download, saveFile, scrollBy, capture }) => {
    await open('extremes');
    await tap(/Sort by$/, 'Highest cost per wear');
    await capture('extreme-wardrobe');
    await openItem('W'.repeat(60));
    await capture('extreme-item');
    await scrollBy(3000);
    await capture('extreme-item-end');
    await tap('Share card');
    await saveFile('png-extreme-item', await download('Share'));
    await tap('Back', 'Edit');
    await capture('extreme-form');
    await tap('Cancel', 'Back', 'Stats');
    await capture('extreme-stats');
    await tap('Outfits');
    await capture('extreme-outfits');
    await tap(/ · 15 items · /);
    await capture('extreme-outfit');
    await tap('Share card');
    await saveFile('png-extreme-outfit', await download('Share'));
  },
);
