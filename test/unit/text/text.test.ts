import { preventUnitBreaks } from '../../../src/utils/text/text';

test('preventUnitBreaks changes only the spaces before units', () => {
  expect(preventUnitBreaks('8.7 cm more')).toBe('8.7\u00A0cm more');
});
