import { readFile } from 'node:fs/promises';
import { expect, test as baseTest } from '@playwright/test';

/** Longer than the delay after which the preview copies its database to IndexedDB. */
export const SAVE_WAIT_MS = 2000;

/** Drives the preview by accessibility label, as a user of a screen reader would. */
function createDriver(page) {
  const find = label => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  async function tap(...labels) {
    for (const label of labels) {
      await find(label).click();
    }
  }

  return {
    page,
    find,
    tap,
    findText: text => page.getByText(text, { exact: true }).filter({ visible: true }),
    type: (label, text) => find(label).fill(text),

    async open(sampleName?) {
      await page.goto(sampleName ? `/?sample=${sampleName}` : '/');
      await find(sampleName ? 'Calendar' : 'Skip').waitFor({ timeout: 90_000 });
    },

    async openItem(name) {
      await find('Name or brand').fill(name);
      await page.getByLabel(`${name} · `).filter({ visible: true }).first().click();
    },

    async addItem(name, price) {
      await tap('Add item');
      await find('Price').fill(price);
      await find('Name').fill(name);
      await tap('Save');
      await find('Save').waitFor({ state: 'hidden' });
    },

    async swipeLeft(label) {
      await find(label).evaluate(row => row.scrollIntoView({ block: 'center' }));
      const { x, y, width, height } = await find(label).boundingBox();
      await page.mouse.move(x + width - 20, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
      await page.mouse.up();
    },

    /** Taps `label` and returns the file that the share sheet's stand-in downloads. */
    async download(label) {
      const [file] = await Promise.all([page.waitForEvent('download'), tap(label)]);
      return { name: file.suggestedFilename(), buffer: await readFile(await file.path()) };
    },

    /** Taps `label` and gives `{ name, buffer }` to the file picker. */
    async upload(label, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(label)]);
      await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
    },
  };
}

/** Provides `app`. A test fails on a console error or warning, or on a request to another host. */
export const test = baseTest.extend({
  allowsConsoleErrors: [false, { option: true }],
  async app({ page, baseURL, allowsConsoleErrors }, provide) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (!allowsConsoleErrors && ['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await provide(createDriver(page));
    expect(problems).toEqual([]);
  },
});
