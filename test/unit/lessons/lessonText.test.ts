import { countWords, splitSections } from '../../../src/utils/lessons/lessonText';

test('the text before the first heading is a section without a title', () => {
  expect(splitSections('Look.\n\n## Why\n\nBecause.')).toEqual([
    { kind: 'text', title: null, markdown: 'Look.' },
    { kind: 'text', title: 'Why', markdown: 'Because.' },
  ]);
});

test.each([
  ['Worked example', 'workedExample'],
  ['Common mistake', 'commonMistake'],
])('the heading prefix "%s" gives a section of kind %s', (prefix, kind) => {
  expect(splitSections(`## ${prefix}: Sines\n\nText.`)).toEqual([
    { kind, title: 'Sines', markdown: 'Text.' },
  ]);
});

test('countWords ignores fenced blocks and markdown punctuation', () => {
  expect(countWords('## One two\n\n```formula\nn = c\n```\n\n- three **four**')).toBe(4);
});
