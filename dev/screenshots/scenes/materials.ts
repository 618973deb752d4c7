import type { Page } from '@playwright/test';
import { openPreview, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

const LONG_NAME = 'Two-part casting resin, cured for a week';

async function openMaterials(page: Page, searchText = '', scenario?: string): Promise<void> {
  await openPreview(page, scenario);
  await page.getByTestId('tab-materials').click();
  await page.getByTestId('materials-search').fill(searchText);
  await page.getByTestId('materials-search').blur();
}

async function openDetail(page: Page, materialId: string): Promise<void> {
  await openMaterials(page, materialId);
  await page.getByTestId(`material-row-${materialId}`).click();
}

async function typeNewMaterial(page: Page, name: string, index: string): Promise<void> {
  await openMaterials(page, 'resin');
  await pressButton(page, 'Add material');
  await page.getByTestId('material-name-input').fill(name);
  await page.getByTestId('material-index-input').fill(index);
  await page.getByTestId('material-index-input').blur();
}

async function openCustomDetail(page: Page): Promise<void> {
  await typeNewMaterial(page, LONG_NAME, '1.56');
  await pressButton(page, 'Save material');
  await page.getByText('Material saved').waitFor();
  await page.getByText('Material saved').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: LONG_NAME }).click();
}

captureScene('materials-list', page => openMaterials(page));
captureScene('materials-search', page => openMaterials(page, 'ium'));
captureScene('materials-no-match', page => openMaterials(page, 'kryptonite'));

captureScene('materials-long-search', page => openMaterials(page, 'glass '.repeat(20)));

captureScene('materials-no-match-in-category', async page => {
  await openMaterials(page, 'diamond');
  await pressButton(page, 'Liquid');
});

captureScene('materials-no-custom', async page => {
  await openMaterials(page);
  await pressButton(page, 'Custom');
});

for (const materialId of ['diamond', 'germanium', 'zinc-selenide', 'methane', 'air']) {
  captureScene(`material-detail-${materialId}`, page => openDetail(page, materialId));
}

captureScene('material-detail-properties', async page => {
  await openDetail(page, 'acrylic');
  return page.getByText('Source', { exact: true });
});

captureScene('material-detail-custom', openCustomDetail);

captureScene('material-delete', async page => {
  await openCustomDetail(page);
  await pressButton(page, 'Delete material');
});

captureScene('material-editor', page => typeNewMaterial(page, 'Test resin', '1.56'));

captureScene('material-editor-invalid', async page => {
  await typeNewMaterial(page, '', '0.8');
  await pressButton(page, 'Save material');
});

captureScene('material-editor-discard', async page => {
  await typeNewMaterial(page, 'Test resin', '1.56');
  await pressButton(page, 'Back');
});

captureScene('material-editor-limit', async page => {
  await openMaterials(page, '', 'large');
  await pressButton(page, 'Add material');
});

captureScene('material-picker', async page => {
  await openPreview(page);
  await page.getByTestId('lab-bottom-picker').click();
});

captureScene('material-picker-index', async page => {
  await openPreview(page);
  await page.getByTestId('lab-bottom-picker').click();
  await pressButton(page, 'Enter an index');
  await page.getByTestId('entered-index-input').fill('1.45');
});

captureScene('material-changed', async page => {
  await openCustomDetail(page);
  await pressButton(page, 'Set as Lab bottom medium');
  await page.getByTestId('tab-materials').click();
  await page.getByRole('button', { name: LONG_NAME }).click();
  await pressButton(page, 'Edit material');
  await page.getByTestId('material-index-input').fill('1.7');
  await pressButton(page, 'Save material');
  await page.getByTestId('material-index-input').waitFor({ state: 'detached' });
  await pressButton(page, 'Back');
  await page.getByTestId('tab-lab').click();
  await page.getByText('Material saved').waitFor({ state: 'detached' });
  return page.getByRole('button', { name: 'Update to 1.700' });
});

captureScene('material-picker-unavailable', async page => {
  await openPreview(page);
  await page.getByTestId('tab-prism').click();
  await pressButton(page, /^Use material/);
  await page.getByTestId('materials-search').fill('gallium');
});
