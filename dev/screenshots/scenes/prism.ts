import type { Page } from '@playwright/test';
import { selectAnswerMode, toggleInstruments } from '../../../test/browser/experimentActions';
import { openPreview, pickMaterial, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

interface PrismState {
  materialId?: string;
  values?: Partial<Record<'index' | 'apex' | 'entry', string>>;
  instruments?: string[];
}

async function openPrism(page: Page, state: PrismState = {}): Promise<void> {
  await openPreview(page);
  await page.getByTestId('tab-prism').click();
  if (state.materialId) {
    await pickMaterial(page, 'prism-material-picker', state.materialId);
  }
  if (state.instruments) {
    await toggleInstruments(page, state.instruments);
  }
  for (const [control, text] of Object.entries(state.values ?? {})) {
    await page.getByTestId(`prism-${control}-input`).fill(text);
    await page.getByTestId(`prism-${control}-input`).blur();
  }
}

const PRISM_STATES: Record<string, PrismState> = {
  default: {},
  'no-bending': { values: { index: '1' } },
  'violet-reflected': { values: { entry: '30' } },
  'widest-apex': { values: { apex: '80', entry: '0' } },
  'grazing-entry': { values: { apex: '20', entry: '89' } },
  protractor: { instruments: ['Protractor'] },
  waves: { instruments: ['Waves'] },
  diamond: { materialId: 'diamond' },
  'absorbs-blue': { materialId: 'gallium-phosphide', values: { apex: '25' } },
};

for (const [name, state] of Object.entries(PRISM_STATES)) {
  captureScene(`prism-${name}`, page => openPrism(page, state));
}

captureScene('prism-color-table', async page => {
  await openPrism(page, { instruments: ['Angles by colour'], values: { entry: '30' } });
  return page.getByText('Green', { exact: true });
});

captureScene('prism-minimum-deviation', async page => {
  await openPrism(page, { instruments: ['Chart'] });
  await pressButton(page, 'Go to minimum deviation');
  return page.getByRole('button', { name: 'Go to minimum deviation' });
});

captureScene('prism-no-minimum', async page => {
  await openPrism(page, { instruments: ['Chart'], values: { index: '2.4' } });
});

captureScene('prism-opaque-material', async page => {
  await openPrism(page);
  await page.getByTestId('prism-material-picker').click();
  await page.getByRole('dialog').getByTestId('materials-search').fill('silicon');
});

captureScene('prism-question-only', async page => {
  await openPrism(page);
  await selectAnswerMode(page, 'Question only');
});

captureScene('prism-presentation', async page => {
  await openPrism(page);
  await pressButton(page, 'Presentation mode');
});

captureScene('prism-presentation-reflected', async page => {
  await openPrism(page, { values: { entry: '10' } });
  await pressButton(page, 'Presentation mode');
});

captureScene('prism-presentation-chart', async page => {
  await openPrism(page, { instruments: ['Chart'] });
  await pressButton(page, 'Presentation mode');
});
