import path from 'node:path';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { scaleText } from './scaleText';
import { VARIANTS } from './variants';
import { writeContactSheet } from './writeContactSheet';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;

/** Brings the app into the scene's state. A returned locator is scrolled into view at each size. */
type ScenePreparation = (page: Page) => Promise<Locator | void>;

/** Registers a scene, which is captured in every variant into screenshots/<sceneName>/. */
export function captureScene(sceneName: string, prepareScene: ScenePreparation): void {
  test(sceneName, async ({ page }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    const cdpSession = await page.context().newCDPSession(page);
    const scrollTarget = await prepareScene(page);
    const sceneDirectory = path.join(OUTPUT_DIRECTORY, sceneName);

    for (const { name, width, height, insets, colorScheme, fontScale } of VARIANTS) {
      // react-native-web can miss a change of theme that arrives together with a resize.
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const previousFontScale = await page.evaluate(scale => {
        const { dataset } = document.documentElement;
        const previousScale = Number(dataset.fontScale ?? 1);
        dataset.fontScale = String(scale);
        return previousScale;
      }, fontScale);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (fontScale !== previousFontScale) {
        await page.evaluate(scaleText, fontScale);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
      await scrollTarget?.scrollIntoViewIfNeeded();
      await page.screenshot({ path: path.join(sceneDirectory, `${name}.png`) });
    }

    await writeContactSheet(sceneDirectory);
    expect(pageErrors).toEqual([]);
  });
}
