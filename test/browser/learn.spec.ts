import { expect, test } from '@playwright/test';
import { launchPreview, openPreview, pressButton } from './previewActions';

/** The page, the bundle and the fonts, which on a phone are part of the installed app. */
const APP_FILE_PATH = /^\/(preview|dev\/index\.bundle|assets\/.+\.ttf)$/;

const TAB_TEST_IDS = [
  ['tab-lab', 'lab-theta2'],
  ['tab-prism', 'prism-spread'],
  ['tab-calculator', 'calculator-input-n1'],
  ['tab-materials', 'materials-search'],
  ['tab-learn', 'lesson-row-speed-of-light'],
] as const;

test('acceptance check 10: the second launch shows a different fact', async ({ page }) => {
  await launchPreview(page);
  const firstText = await page.getByTestId('fact-text').innerText();

  await launchPreview(page);

  expect(await page.getByTestId('fact-text').innerText()).not.toBe(firstText);
});

test('acceptance check 11: all five tabs work offline with no request', async ({
  page,
  context,
  baseURL,
}) => {
  const requestUrls: URL[] = [];
  const pageErrors: Error[] = [];
  page.on('request', request => requestUrls.push(new URL(request.url())));
  page.on('websocket', socket => requestUrls.push(new URL(socket.url())));
  page.on('pageerror', error => pageErrors.push(error));
  await openPreview(page);
  await page.evaluate(async () => {
    await Promise.all(Array.from(document.fonts, font => font.load()));
  });
  await context.setOffline(true);

  for (const [tabTestID, contentTestID] of TAB_TEST_IDS) {
    await page.getByTestId(tabTestID).click();
    await expect(page.getByTestId(contentTestID)).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  await pressButton(page, /^Up next/);
  await expect(page.getByText('Lesson 1 of 14')).toBeVisible();

  const otherUrls = requestUrls.filter(
    url => url.origin !== baseURL || !APP_FILE_PATH.test(url.pathname),
  );
  expect(otherUrls.map(String)).toEqual([]);
  expect(pageErrors).toEqual([]);
});

test('"Next fact" does not move the buttons', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchPreview(page);
  await pressButton(page, 'Next fact');
  const expectedBox = await page.getByTestId('fact-close').boundingBox();

  for (let pressCount = 0; pressCount < 8; pressCount++) {
    await pressButton(page, 'Next fact');
    expect(await page.getByTestId('fact-close').boundingBox()).toEqual(expectedBox);
  }
});

test('scrolling to the end of a lesson marks it as read', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
  await pressButton(page, /^Up next/);

  await page.getByRole('button', { name: /^Next lesson/ }).scrollIntoViewIfNeeded();

  await expect(page.getByText('1 of 14 read')).toBeAttached();
});
