import type { Page } from '@playwright/test';
import { selectExperiment, toggleInstruments } from '../../../test/browser/experimentActions';
import { openPreview, pickMaterial, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

interface ExperimentState {
  experimentId: string;
  /** Text to type, by control key. */
  values?: Record<string, string>;
  /** Material IDs, by control key. */
  materials?: Record<string, string>;
  optionName?: string;
  toolNames?: string[];
}

async function openExperiment(page: Page, state: ExperimentState): Promise<void> {
  const { experimentId, values = {}, materials = {}, optionName, toolNames } = state;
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
  if (toolNames !== undefined) {
    await toggleInstruments(page, toolNames);
  }
}

const EXPERIMENT_STATES: Record<string, ExperimentState> = {
  block: { experimentId: 'block' },
  'block-on-water': {
    experimentId: 'block',
    values: { incidenceDeg: '89.9', thicknessCm: '15' },
    materials: { below: 'water' },
  },
  'block-instruments': {
    experimentId: 'block',
    toolNames: ['Protractor', 'Waves', 'Partial reflection'],
  },
  'block-thin': { experimentId: 'block', values: { thicknessCm: '2' } },
  'half-disc': { experimentId: 'halfDisc' },
  'half-disc-reflection': {
    experimentId: 'halfDisc',
    values: { incidenceDeg: '55' },
    optionName: 'Curved side',
  },
  'half-disc-protractor': {
    experimentId: 'halfDisc',
    values: { incidenceDeg: '30' },
    optionName: 'Curved side',
    toolNames: ['Protractor'],
  },
  depth: { experimentId: 'depth' },
  'depth-oblique': { experimentId: 'depth', values: { viewingDeg: '45' } },
  fibre: { experimentId: 'fibre' },
  'fibre-leaking': { experimentId: 'fibre', values: { entryDeg: '70' } },
  'fibre-shallow': { experimentId: 'fibre', values: { entryDeg: '9' } },
  'fibre-instruments': { experimentId: 'fibre', toolNames: ['Protractor', 'Waves'] },
  lens: { experimentId: 'lens' },
  'lens-concave': { experimentId: 'lens', optionName: 'Concave' },
  'lens-ruler': { experimentId: 'lens', values: { radiusCm: '20' }, toolNames: ['Ruler'] },
  'lens-waves': { experimentId: 'lens', toolNames: ['Waves'] },
  'lens-flat': { experimentId: 'lens', optionName: 'Flat' },
  'lens-air-in-water': { experimentId: 'lens', materials: { lens: 'air', surroundings: 'water' } },
  mirage: { experimentId: 'mirage' },
  'mirage-superior': { experimentId: 'mirage', values: { roadTemperatureC: '-10' } },
  raindrop: { experimentId: 'raindrop' },
  'raindrop-waves': { experimentId: 'raindrop', toolNames: ['Waves'] },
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

captureScene('experiment-picker-end', async page => {
  await openPreview(page);
  await page.getByTestId('lab-experiment-picker').click();
  return page.getByTestId('lab-experiment-mystery');
});

captureScene('experiment-presentation', async page => {
  await openExperiment(page, { experimentId: 'depth' });
  await pressButton(page, 'Presentation mode');
});
