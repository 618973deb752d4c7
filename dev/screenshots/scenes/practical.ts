import type { Page } from '@playwright/test';
import { selectExperiment } from '../../../test/browser/experimentActions';
import { pasteReadings, previewPaste } from '../../../test/browser/practicalActions';
import { openPreview, pressButton } from '../../../test/browser/previewActions';
import { createReadings } from '../../../test/support/practicalFactories';
import { captureScene } from '../captureScene';

const ACRYLIC_ANGLES = '10:7 20:13 30:19.5 40:26 50:30.5 60:35 70:39';

async function openPractical(page: Page, pairsText?: string): Promise<void> {
  await openPreview(page, 'default&keys');
  await selectExperiment(page, 'practical');
  if (pairsText !== undefined) {
    await pasteReadings(page, createReadings(pairsText));
  }
}

captureScene('practical-empty', page => openPractical(page));
captureScene('practical-result', page => openPractical(page, ACRYLIC_ANGLES));
captureScene('practical-low-slope', page => openPractical(page, '20:30 29:45 36:60'));

captureScene('practical-row-states', async page => {
  await openPractical(page, '0:0 30:20 45:29 30:42 60:36 95:41');
  await pressButton(page, 'Options for reading 3');
  await pressButton(page, 'Add reading');
  return page.getByTestId('reading-5-incidence');
});

captureScene('practical-report', async page => {
  await openPractical(page, ACRYLIC_ANGLES);
  await pressButton(page, 'Acrylic 1.491');
  return page.getByText('Its error');
});

captureScene('practical-paste', async page => {
  await openPractical(page);
  await previewPaste(page, 'Glass block\n20, 30\n29, 45\n3b, 60\n41, 75');
});

captureScene('practical-method', async page => {
  await openPractical(page);
  await pressButton(page, 'Name and method');
});

captureScene('practical-list', async page => {
  await openPractical(page, ACRYLIC_ANGLES);
  await pressButton(page, 'My practicals');
});

captureScene('practical-list-empty', async page => {
  await openPractical(page);
  await pressButton(page, 'My practicals');
});
