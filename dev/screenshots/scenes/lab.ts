import type { Page } from '@playwright/test';
import { selectAnswerMode, toggleInstruments } from '../../../test/browser/experimentActions';
import { openPreview, pickMaterial, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

interface LabState {
  angle?: string;
  isSwapped?: boolean;
  instruments?: string[];
}

async function openLab(page: Page, { angle, isSwapped, instruments }: LabState): Promise<void> {
  await openPreview(page);
  if (isSwapped) {
    await pressButton(page, 'Swap media');
  }
  if (instruments) {
    await toggleInstruments(page, instruments);
  }
  if (angle) {
    await page.getByTestId('lab-incidence-input').fill(angle);
    await page.getByTestId('lab-incidence-input').blur();
  }
}

const OVERLAYS = ['Protractor', 'Waves'];
const ALL_INSTRUMENTS = [
  ...OVERLAYS,
  'Wavelength',
  'Polarisation',
  'Angle chart',
  'Reflectance chart',
];

const LAB_STATES: Record<string, LabState> = {
  default: {},
  reflection: { angle: '60', isSwapped: true },
  'invalid-angle': { angle: '95' },
  protractor: { angle: '30', instruments: ['Protractor'] },
  waves: { instruments: ['Waves'] },
  polarization: { angle: '20', isSwapped: true, instruments: ['Polarisation'] },
  'angle-chart': { angle: '40', isSwapped: true, instruments: ['Angle chart'] },
  'reflectance-chart': { angle: '70', instruments: ['Reflectance chart'] },
  'instruments-89.9': { angle: '89.9', instruments: ALL_INSTRUMENTS },
  'instruments-reflection': { angle: '60', isSwapped: true, instruments: ALL_INSTRUMENTS },
};

for (const [name, state] of Object.entries(LAB_STATES)) {
  captureScene(`lab-${name}`, page => openLab(page, state));
}

captureScene('lab-critical-angle', async page => {
  await openLab(page, { isSwapped: true });
  await pressButton(page, /^Critical angle/);
});

captureScene('lab-wavelength', async page => {
  await openLab(page, { angle: '75', instruments: ['Wavelength'] });
  await page.getByTestId('lab-wavelength-input').fill('410');
  await page.getByTestId('lab-wavelength-input').blur();
});

captureScene('lab-infrared', async page => {
  await openLab(page, { instruments: ['Wavelength'] });
  await pickMaterial(page, 'lab-bottom-picker', 'silicon');
});

captureScene('lab-rays-only', async page => {
  await openLab(page, { angle: '50', instruments: OVERLAYS });
  await selectAnswerMode(page, 'Rays only');
});

captureScene('lab-more', async page => {
  await openLab(page, { instruments: OVERLAYS });
  await pressButton(page, 'More');
});

captureScene('lab-presentation', async page => {
  await openLab(page, { instruments: ['Protractor'] });
  await pressButton(page, 'Presentation mode');
});
