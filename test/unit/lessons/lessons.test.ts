import { FACTS } from '../../../src/api/facts';
import { LESSONS } from '../../../src/api/lessons';
import { FONTS } from '../../../src/component/theme/tokens';
import { LESSON_FIGURES } from '../../../src/utils/lessons/figures/lessonFigures';
import { countWords, splitSections } from '../../../src/utils/lessons/lessonText';
import { findTopic } from '../../../src/utils/practice/practiceTopics';
import { speakNotation } from '../../../src/utils/text/notation/speakNotation';
import {
  typesetNotation,
  type Box,
  type Span,
} from '../../../src/utils/text/notation/typesetNotation';
import { findMissingGlyphs } from '../../support/fontCoverage';

const ALL_BODIES = LESSONS.map(lesson => lesson.body).join('\n\n');

function listFenceLines(body: string, language: 'formula' | 'figure'): string[] {
  const fences = body.matchAll(new RegExp('```' + language + '\n([^`]+)\n```', 'g'));
  return [...fences].flatMap(([, content = '']) => content.split('\n'));
}

function listSpans(box: Box): Span[] {
  if ('spans' in box) {
    return box.spans;
  }
  const children = box.kind === 'fraction' ? [...box.numerator, ...box.denominator] : box.boxes;
  return children.flatMap(listSpans);
}

test('the lessons are numbered from 1 to 14', () => {
  expect(LESSONS.map(lesson => lesson.order)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14,
  ]);
});

test('the lesson IDs are unique', () => {
  expect(new Set(LESSONS.map(lesson => lesson.id)).size).toBe(LESSONS.length);
});

test('each figure is used by exactly one fence', () => {
  expect(listFenceLines(ALL_BODIES, 'figure').sort()).toEqual(Object.keys(LESSON_FIGURES).sort());
});

test.each([
  'Measuring from the surface',
  'Swapping the indices',
  'Dividing angles instead of sines',
  'Leaving the calculator in radians',
  'Thinking that frequency or colour changes',
  'Confusing optical density with mass density',
])('a lesson addresses the mistake "%s"', title => {
  expect(ALL_BODIES).toContain(`## Common mistake: ${title}`);
});

describe.each(LESSONS)('$id', ({ body, tryIt, practiceTopicIds }) => {
  test('has a task that fits three lines of a small phone', () => {
    expect(tryIt.task.length).toBeLessThanOrEqual(85);
  });

  test.each(practiceTopicIds)('links to an existing Practice topic, %s', topicId => {
    expect(findTopic(topicId)).toBeDefined();
  });

  test('has 300 to 500 words', () => {
    expect(countWords(body)).toBeGreaterThanOrEqual(300);
    expect(countWords(body)).toBeLessThanOrEqual(500);
  });

  test.each(['workedExample', 'commonMistake'])('has a %s section', kind => {
    expect(splitSections(body).map(section => section.kind)).toContain(kind);
  });

  test.each(['figure', 'formula'] as const)('has a %s', language => {
    expect(listFenceLines(body, language)).not.toEqual([]);
  });

  test('has formulas that parse and are spoken in plain words', () => {
    for (const notation of listFenceLines(body, 'formula')) {
      expect(speakNotation(notation)).toMatch(/^[a-z\d., ]+$/i);
    }
  });
});

describe('glyph coverage', () => {
  test('detects a glyph that the serif font lacks', () => {
    expect(findMissingGlyphs('n ≈ 1', FONTS.serif)).toEqual(['≈']);
  });

  test.each([FONTS.regular, FONTS.semiBold])('%s covers the text of the lessons', fontFamily => {
    expect(findMissingGlyphs(JSON.stringify(LESSONS), fontFamily)).toEqual([]);
  });

  test('the title font covers the titles and headings', () => {
    const titles = [...LESSONS, ...splitSections(ALL_BODIES)].map(({ title }) => title);

    expect(findMissingGlyphs(titles.join(''), FONTS.serifSemiBold)).toEqual([]);
  });

  test('the italic font covers the variables in the text', () => {
    const variables = ALL_BODIES.match(/\*[^*\s]\*/g) ?? [];

    expect(findMissingGlyphs(variables.join(''), FONTS.serifItalic)).toEqual([]);
  });

  test.each([
    ['upright', FONTS.serif],
    ['italic', FONTS.serifItalic],
    ['result', FONTS.serifSemiBold],
  ])('the font of the %s face covers the formulas', (face, fontFamily) => {
    const boxes = listFenceLines(ALL_BODIES, 'formula').flatMap(line =>
      typesetNotation(line).flat(),
    );
    const spans = boxes.flatMap(listSpans).filter(span => span.face === face);

    expect(findMissingGlyphs(spans.map(span => span.text).join(''), fontFamily)).toEqual([]);
  });

  test('the serif font covers the facts', () => {
    expect(findMissingGlyphs(FACTS.map(fact => fact.text).join(''), FONTS.serif)).toEqual([]);
  });
});
