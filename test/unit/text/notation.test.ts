import { parseNotation } from '../../../src/utils/text/notation/parseNotation';
import { speakNotation } from '../../../src/utils/text/notation/speakNotation';
import { typesetNotation, type Span } from '../../../src/utils/text/notation/typesetNotation';

function getSpans(notation: string): Span[] {
  return typesetNotation(notation)
    .flat()
    .flatMap(box => ('spans' in box ? box.spans : []));
}

function getBoxKinds(notation: string): string[][] {
  return typesetNotation(notation).map(boxes => boxes.map(box => box.kind));
}

describe('typesetting', () => {
  test('sets a variable in italics and its digit as a subscript glyph', () => {
    expect(getSpans('θ_1')).toEqual([
      { text: 'θ', face: 'italic' },
      { text: '₁', face: 'upright' },
    ]);
  });

  test('sets a function upright', () => {
    expect(getSpans('\\sin^{-1}(0.75)')).toEqual([{ text: 'sin⁻¹(0.75)', face: 'upright' }]);
  });

  test('uses the fallback font for a glyph that the serif font lacks', () => {
    expect(getSpans('1 ≈ 1')).toContainEqual({ text: '≈', face: 'fallback' });
  });

  test('highlights a result with its unit', () => {
    expect(getSpans('\\result{5\\text{ nm}}')).toEqual([{ text: '5 nm', face: 'result' }]);
  });

  test('gives a subscript of letters its own box', () => {
    expect(getBoxKinds('δ_{min}')).toEqual([['text', 'subscript']]);
  });

  test('needs one box for a formula without stacked parts', () => {
    expect(getBoxKinds('n_1 · \\sin θ_1 = n_2 · \\sin θ_2')).toEqual([['text']]);
  });

  test('lets text break only before an operator', () => {
    expect(getSpans('\\sin 30° = 0.5')[0]?.text.split(' ')).toEqual(['sin\u00A030°', '=\u00A00.5']);
  });

  test('splits a formula with a fraction into terms', () => {
    expect(getBoxKinds('v = \\frac{c}{n} = 2')).toEqual([['text'], ['text', 'fraction'], ['text']]);
  });

  test('stretches parentheses around a fraction', () => {
    expect(getBoxKinds('\\sin(\\frac{A}{2})')).toEqual([['text', 'parentheses']]);
  });
});

test.each([
  [
    'θ_2 = \\sin^{-1}(0.75) = \\result{48.59°}',
    'theta 2 equals inverse sine of 0.75 equals 48.59 degrees',
  ],
  ['v = \\frac{c}{n}', 'v equals the fraction c over n'],
  ['\\sqrt{n_1^2 − 1}', 'the square root of n 1 squared minus 1, end of root'],
  ['3 × 10^8 \\text{m/s}', '3 times 10 to the power 8 metres per second'],
  ['589 \\text{nm}', '589 nanometres'],
])('speaks %s', (notation, expectedText) => {
  expect(speakNotation(notation)).toBe(expectedText);
});

test.each(['\\unknown', '\\frac{1}', '\\sqrt{2', '(1', '1}'])(
  'rejects the notation %s',
  notation => {
    expect(() => parseNotation(notation)).toThrow(/notation/);
  },
);
