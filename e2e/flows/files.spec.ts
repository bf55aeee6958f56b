import { expect } from '@playwright/test';
import { test } from '../support/preview';

const TEMPLATE_ROUTES = {
  item: [/^Training vest · /, 'Make share card'],
  wardrobe: ['Stats', 'Share card'],
  outfit: ['Outfits', /^Office · /, 'Share card'],
};

function readPngSize(buffer) {
  return {
    signature: buffer.toString('ascii', 1, 4),
    width: buffer.readUInt32BE(16),
    height: buffer.readUInt32BE(20),
  };
}

for (const deviceScaleFactor of [1, 2.625]) {
  test.describe(`at pixel density ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });
    for (const [template, labels] of Object.entries(TEMPLATE_ROUTES)) {
      test(`the ${template} card is shared as a 1080 by 1350 PNG`, async ({ app }) => {
        await app.open('demo');
        await app.tap(...labels);
        const { buffer } = await app.download('Share');
        expect(readPngSize(buffer)).toEqual({ signature: 'PNG', width: 1080, height: 1350 });
      });
    }
  });
}

async function deleteAllData(app) {
  await app.tap('Delete all data');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.tap('Delete all');
}

function readTotals(app) {
  const labels = [/^Items: /, /^Total wears: /, /^Total value: /];
  return Promise.all(labels.map(label => app.find(label).getAttribute('aria-label')));
}

test('a backup file brings the wardrobe back after all data is deleted', async ({ app }) => {
  await app.open('demo');
  await app.tap('Stats');
  const expectedTotals = await readTotals(app);
  await app.tap('Settings', /^Back up and restore/);
  const backup = await app.download('Back up');
  await app.tap('Back');
  await deleteAllData(app);
  await app.tap('Next', 'Next');
  await app.upload('Restore a backup', backup);
  await app.tap('Restore', 'Stats');
  expect(await readTotals(app)).toEqual(expectedTotals);
});

test('the Items export imports back with the same totals', async ({ app }) => {
  await app.open('demo');
  await app.tap('Stats');
  const expectedTotals = await readTotals(app);
  await app.tap('Settings', /^Export as CSV/);
  const csv = await app.download(/^Items · /);
  await app.tap('Back');
  await deleteAllData(app);
  await app.tap('Skip', 'Import from CSV');
  await app.upload(/^Choose a/, csv);
  await app.tap(/^Import \d+ items/, 'Stats');
  expect(await readTotals(app)).toEqual(expectedTotals);
});
