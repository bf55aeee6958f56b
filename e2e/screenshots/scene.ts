import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from '../support/preview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const ANIMATION_WAIT_MS = 600;

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };
const DEVICES = { phone: PHONE, small: SMALL_PHONE, tablet: TABLET };

function createCamera(page, directory) {
  return {
    async capture(name) {
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    },
    async scrollBy(distance) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },
    async saveFile(name, { buffer }) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${name}.png`), buffer);
    },
  };
}

/** Runs `play` on each device in each theme, saving to build/screenshots/DEVICE-THEME/. */
export function defineScene(title, play, options = {}) {
  for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
    for (const colorScheme of ['light', 'dark']) {
      const variantName = `${deviceName}-${colorScheme}`;
      test.describe(variantName, () => {
        test.use({ viewport, colorScheme, ...options });
        test(title, async ({ app, page }) => {
          const devTools = await page.context().newCDPSession(page);
          await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await play({ ...app, ...createCamera(page, path.join(OUTPUT_DIRECTORY, variantName)) });
        });
      });
    }
  }
}
