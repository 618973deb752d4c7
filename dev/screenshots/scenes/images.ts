import { selectExperiment, toggleInstruments } from '../../../test/browser/experimentActions';
import { openPreview } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

const STATES = [
  ['images', 'real', 'Converging', '16', []],
  ['images', 'magnifier', 'Converging', '7', []],
  ['images', 'at-focus', 'Converging', '10', []],
  ['images', 'diverging', 'Diverging', '16', ['Ruler']],
  ['images', 'screen', 'Converging', '16', ['Rays', 'Screen', 'Cover half the lens']],
  ['eye', 'normal', 'Normal', '25', []],
  ['eye', 'short-sighted', 'Short-sighted', '400', []],
  ['eye', 'long-sighted', 'Long-sighted', '25', ['Eyesight', 'Contacts']],
] as const;

for (const [experimentId, name, optionName, objectDistanceText, toolNames] of STATES) {
  captureScene(`experiment-${experimentId}-${name}`, async page => {
    await openPreview(page);
    await selectExperiment(page, experimentId);
    await page.getByTestId('experiment-objectDistanceCm-input').fill(objectDistanceText);
    await page.getByRole('radio', { name: optionName }).click();
    await toggleInstruments(page, toolNames);
  });
}
