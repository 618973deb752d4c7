import { createExampleInputs } from '../../../src/utils/formulas/form/formValues';
import { summarizeProblem } from '../../../src/utils/formulas/summarizeProblem';
import { speakUnit } from '../../../src/utils/text/speech';

test.each([
  ['m', 'metres'],
  ['km', 'kilometres'],
  ['mm', 'millimetres'],
  ['s', 'seconds'],
  ['ms', 'milliseconds'],
  ['µs', 'microseconds'],
  ['ns', 'nanoseconds'],
  ['°', 'degrees'],
])('the unit %s is spoken as "%s"', (unit, expectedWords) => {
  expect(speakUnit(unit)).toBe(expectedWords);
});

test('a history row speaks the unit of a given length', () => {
  const { spokenSummary } = summarizeProblem(createExampleInputs('travelTime'));

  expect(spokenSummary).toMatch(/L [\d.]+ (kilo)?metres/);
});
