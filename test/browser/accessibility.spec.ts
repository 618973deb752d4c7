import { expect, test, type Page } from '@playwright/test';
import { selectExperiment } from './experimentActions';
import { openPreview, pressButton } from './previewActions';

const CONTROL_ROLES = [
  'button',
  'tab',
  'radio',
  'switch',
  'slider',
  'textbox',
  'searchbox',
] as const;

async function clickTestIDs(page: Page, ...testIDs: (string | RegExp)[]): Promise<void> {
  for (const testID of testIDs) {
    await page.getByTestId(testID).first().click();
  }
}

async function pressButtonInTab(page: Page, tabTestID: string, name: string): Promise<void> {
  await clickTestIDs(page, tabTestID);
  await pressButton(page, name);
}

const SCREENS: Record<string, (page: Page) => Promise<void>> = {
  Lab: page => pressButton(page, 'Swap media'),
  Instruments: page => pressButton(page, 'More'),
  'Material picker': page => clickTestIDs(page, 'lab-top-picker'),
  'Experiment picker': page => clickTestIDs(page, 'lab-experiment-picker'),
  Raindrop: page => selectExperiment(page, 'raindrop'),
  Presentation: page => pressButton(page, 'Presentation mode'),
  'Saved set-ups': page => pressButton(page, 'Saved set-ups'),
  Prism: page => clickTestIDs(page, 'tab-prism'),
  Calculator: page => pressButtonInTab(page, 'tab-calculator', 'Try this example'),
  Materials: page => clickTestIDs(page, 'tab-materials'),
  'Material detail': page => clickTestIDs(page, 'tab-materials', 'material-row-acrylic'),
  'Material editor': page => pressButtonInTab(page, 'tab-materials', 'Add material'),
  Learn: page => clickTestIDs(page, 'tab-learn'),
  Lesson: page => clickTestIDs(page, 'tab-learn', /^lesson-row-/),
  Settings: page => pressButtonInTab(page, 'tab-learn', 'Settings'),
};

/** Runs in the page. */
function describeControls(elements: Element[]) {
  return elements.map(element => {
    const { width, height } = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    return { name, shortSide: Math.round(Math.min(width, height)) };
  });
}

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  test(`${screenName}: every control has a name and a 44 pt target`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, 'sample');
    await openScreen(page);
    await page.waitForTimeout(500);

    const controlLists = CONTROL_ROLES.map(role =>
      page.getByRole(role).evaluateAll(describeControls),
    );
    const controls = (await Promise.all(controlLists)).flat();

    expect(controls.length).toBeGreaterThan(2);
    expect(controls.filter(({ name, shortSide }) => !name || shortSide < 44)).toEqual([]);
  });
}
