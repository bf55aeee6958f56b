import { expect } from '@playwright/test';
import { SAVE_WAIT_MS, test } from '../support/preview';

test('an added item and its wear survive a reload', async ({ app, page }) => {
  await app.open();
  await app.tap('Skip');
  await app.addItem('Wool coat', '120');
  await app.tap('+1 wear: Wool coat');
  await expect(app.findText('Wool coat is now £120.00 per wear')).toBeVisible();
  await page.waitForTimeout(SAVE_WAIT_MS);
  await page.reload();
  await expect(app.find('Wool coat · Other · £120.00 per wear · 1 wear')).toBeVisible();
});

test('the first cost per wear takes five taps and two typed fields', async ({ app, page }) => {
  await app.open();
  await app.tap('Skip', 'Add item');
  await expect(app.find('Price')).toBeFocused();
  await page.keyboard.type('45');
  await app.tap('Name');
  await page.keyboard.type('Jeans');
  await app.tap('Save', '+1 wear: Jeans');
  await expect(app.findText('Jeans is now £45.00 per wear')).toBeVisible();
});

test('a swipe reveals Delete, which removes the wear', async ({ app }) => {
  await app.open();
  await app.tap('Skip');
  await app.addItem('Wool coat', '120');
  await app.tap('+1 wear: Wool coat', /^Wool coat · /);
  await app.swipeLeft('Today');
  await app.tap('Delete');
  await expect(app.find('Wears: 0')).toBeVisible();
});

test('a focused field stays in view when the viewport shrinks, as under a keyboard', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Skip', 'Add item', /^More details/, 'Notes');
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(app.find('Notes')).toBeInViewport({ ratio: 1 });
  await expect(app.find('Save')).toBeInViewport({ ratio: 1 });
});

test('a rejected save scrolls to its first error', async ({ app, page }) => {
  await app.open();
  await app.tap('Skip', 'Add item', /^More details/, 'Notes');
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(app.find('Price')).not.toBeInViewport();
  await app.tap('Save');
  await expect(app.findText('Add a price, or 0 for a gift')).toBeInViewport();
});
