import { formatRecordDate } from '../../../src/utils/text/dates';

const CURRENT_DATE = new Date(2027, 1, 1, 9, 30);

test.each([
  ['Today, 00:05', new Date(2027, 1, 1, 0, 5)],
  ['Yesterday, 23:59', new Date(2027, 0, 31, 23, 59)],
  ['7 Jan, 14:05', new Date(2027, 0, 7, 14, 5)],
  ['1 Feb 2026, 09:30', new Date(2026, 1, 1, 9, 30)],
])('formats "%s"', (expectedText, date) => {
  expect(formatRecordDate(date.toISOString(), CURRENT_DATE)).toBe(expectedText);
});
