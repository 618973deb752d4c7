import type { FormValues } from '../../../src/types/calculator';
import { changeUnknown } from '../../../src/utils/formulas/form/changeSetting';
import { formatFormResult } from '../../../src/utils/formulas/form/formatFormResult';
import { readInputs, solveForm } from '../../../src/utils/formulas/form/readForm';
import { selectTypedUnits } from '../../../src/utils/formulas/form/typedUnits';
import { getResultQuantities } from '../../../src/utils/formulas/quantities';
import { summarizeProblem } from '../../../src/utils/formulas/summarizeProblem';
import { createTypedForm } from './problems';

const BIRD_FORM = createTypedForm('apparentDepth', 'apparentDepth', {
  realDepth: '12 m',
  refractiveIndex: '1',
  observerIndex: '4/3',
});

function formatMainResult(typedForm: FormValues): ReturnType<typeof formatFormResult> | undefined {
  const form = selectTypedUnits(typedForm);
  const [quantity] = getResultQuantities(form);
  return quantity && formatFormResult(form, quantity, solveForm(form));
}

test.each([
  ['10', '15', '30.00 cm', undefined],
  ['15', '13.5', '−135.0 cm', undefined],
  ['0.1 m', '0.15 m', '0.3000 m', undefined],
  ['100 mm', '150 mm', '300.0 mm', undefined],
  ['10 in', '15 in', '30.00 in', '76.20 cm'],
  ['10', '0.15 m', '30.00 cm', '0.3000 m'],
  ['100 mm', '0.15 m', '30.00 cm', '300.0 mm'],
  ['15.0 cm', '13.5 cm', '−1.350 m', '−135.0 cm'],
  ['0.1 m', '10 cm', 'At infinity', undefined],
])('f = %s and u = %s show v as %s', (focalLength, objectDistance, text, conversion) => {
  const form = createTypedForm('thinLens', 'imageDistance', { focalLength, objectDistance });

  expect(formatMainResult(form)).toEqual({ text, conversion });
});

test('the time to the Moon is shown in seconds', () => {
  const texts = { refractiveIndex: '1', pathLength: '384,000 km' };

  expect(formatMainResult(createTypedForm('travelTime', 'travelTime', texts))?.text).toBe(
    '1.281 s',
  );
});

test('a depth typed in meters has its steps in meters', () => {
  expect(solveForm(BIRD_FORM)?.steps[2]?.notation).toContain('16.00 \\text{m}');
});

test('a depth typed in meters is listed in the history in meters', () => {
  expect(summarizeProblem(readInputs(BIRD_FORM)).outcome).toBe('= 16.00 m');
});

test('a result in meters keeps its unit when it becomes an input', () => {
  expect(changeUnknown(BIRD_FORM, 'realDepth').texts.apparentDepth).toBe('16 m');
});
