import { sliceBand } from '../../../src/utils/scene/bandSlices';
import { joinGlows, joinRays } from '../../../src/utils/scene/rayStrokes';

const [A, B, C] = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
  { x: 100, y: 50 },
];
const STYLE = { color: '#FF0000', brightness: 1 };

describe('joinRays', () => {
  const first = { ...STYLE, id: 'first', start: A, end: B };
  const second = { ...STYLE, id: 'second', start: B, end: C };

  test('joins connected rays of one style into one path', () => {
    const paths = joinRays([first, second], 10).map(stroke => stroke.path);

    expect(paths).toEqual(['M0.00 0.00L100.00 0.00L100.00 50.00']);
  });

  test('starts a new path where the brightness changes', () => {
    expect(joinRays([first, { ...second, brightness: 0.5 }], 10)).toHaveLength(2);
  });

  test('points an arrowhead toward the end of its ray', () => {
    const [{ arrowPath }] = joinRays([{ ...first, arrowDistance: 50 }], 10);

    expect(arrowPath).toBe('M55.00 0.00L45.00 4.20L47.50 0.00L45.00 -4.20Z');
  });
});

describe('joinGlows', () => {
  const first = { ...STYLE, id: 'first', path: 'M0 0L1 0', arrowPath: '' };
  const second = { ...first, id: 'second', path: 'M1 0L2 2' };

  test.each([
    ['a similar brightness', { brightness: 0.96 }, ['M0 0L1 0M1 0L2 2']],
    ['half the brightness', { brightness: 0.5 }, ['M0 0L1 0', 'M1 0L2 2']],
    ['another color', { color: '#0000FF' }, ['M0 0L1 0', 'M1 0L2 2']],
    ['a tenth of the brightness', { brightness: 0.1 }, ['M0 0L1 0']],
    ['a thin line', { isThin: true }, ['M0 0L1 0']],
  ])('returns the glow paths when the second stroke has %s', (_, style, expectedPaths) => {
    const glows = joinGlows([first, { ...second, ...style }]);

    expect(glows.map(glow => glow.path)).toEqual(expectedPaths);
  });
});

describe('sliceBand', () => {
  const redEdge = { start: A, end: B, color: '#FF0000' };

  test('runs the gradient across the slice, from the first edge to the second', () => {
    const [{ axis }] = sliceBand([redEdge, { start: A, end: C, color: '#0000FF' }]);

    expect(axis).toEqual({ x1: 70, y1: 0, x2: expect.closeTo(70), y2: expect.closeTo(35) });
  });

  // A gradient whose ends coincide is undefined in the native libraries.
  test('gives coincident edges no gradient', () => {
    expect(sliceBand([redEdge, { ...redEdge, color: '#0000FF' }])[0].axis).toBeNull();
  });
});
