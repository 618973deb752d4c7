import type { Page } from '@playwright/test';
import { selectExperiment } from '../../../test/browser/experimentActions';
import { openPreview, pickMaterial, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

interface ExperimentState {
  experimentId: string;
  /** Text to type, by control key. */
  values?: Record<string, string>;
  /** Material IDs, by control key. */
  materials?: Record<string, string>;
  optionName?: string;
}

async function openExperiment(page: Page, state: ExperimentState): Promise<void> {
  const { experimentId, values = {}, materials = {}, optionName } = state;
  await openPreview(page);
  await selectExperiment(page, experimentId);
  for (const [key, materialId] of Object.entries(materials)) {
    await pickMaterial(page, `experiment-${key}-picker`, materialId);
  }
  for (const [key, text] of Object.entries(values)) {
    await page.getByTestId(`experiment-${key}-input`).fill(text);
    await page.getByTestId(`experiment-${key}-input`).blur();
  }
  if (optionName !== undefined) {
    await page.getByRole('radio', { name: optionName }).click();
  }
}

const EXPERIMENT_STATES: Record<string, ExperimentState> = {
  block: { experimentId: 'block' },
  'block-on-water': {
    experimentId: 'block',
    values: { incidenceDeg: '89.9', thicknessCm: '15' },
    materials: { below: 'water' },
  },
  'block-thin': { experimentId: 'block', values: { thicknessCm: '2' } },
  'block-invalid': { experimentId: 'block', values: { thicknessCm: '99' } },
  'half-disc': { experimentId: 'halfDisc' },
  'half-disc-reflection': { experimentId: 'halfDisc', values: { sourceDeg: '125' } },
  depth: { experimentId: 'depth' },
  'depth-from-above': { experimentId: 'depth', values: { viewingDeg: '0' } },
  fibre: { experimentId: 'fibre' },
  'fibre-leaking': { experimentId: 'fibre', values: { entryDeg: '70' } },
  lens: { experimentId: 'lens' },
  'lens-concave': { experimentId: 'lens', values: { curvature: '-20' } },
  'lens-air-in-water': { experimentId: 'lens', materials: { lens: 'air', surroundings: 'water' } },
  raindrop: { experimentId: 'raindrop' },
  'raindrop-secondary': {
    experimentId: 'raindrop',
    values: { entryHeight: '0.95' },
    optionName: 'Two reflections',
  },
};

for (const [name, state] of Object.entries(EXPERIMENT_STATES)) {
  captureScene(`experiment-${name}`, page => openExperiment(page, state));
}

captureScene('experiment-picker', async page => {
  await openPreview(page);
  await page.getByTestId('lab-experiment-picker').click();
});

captureScene('experiment-presentation', async page => {
  await openExperiment(page, { experimentId: 'depth' });
  await pressButton(page, 'Presentation mode');
});
