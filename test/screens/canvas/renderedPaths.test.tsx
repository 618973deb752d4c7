// These tests read the path data that reaches the native SVG views.
import { render, screen } from '@testing-library/react-native';
import { Canvas, useViewport } from '../../../src/component/canvas/Canvas';
import { MemoPath } from '../../../src/component/canvas/MemoPath';
import { SceneView } from '../../../src/component/canvas/SceneView';
import { buildTestScene } from '../../support/boundaryScenes';
import { flushUpdates } from '../../support/deviceEvents';
import { measureTilt, readPathEnds, readPathNumbers } from '../../support/renderedPaths';

const CENTER = { x: 183, y: 160 };

function BoundaryDrawing({ values }: { values: number[] }) {
  return (
    <SceneView scene={buildTestScene(values, { showPartialReflection: true }, useViewport())} />
  );
}

function createCanvas(values: number[]) {
  return (
    <Canvas description="Boundary">
      <BoundaryDrawing values={values} />
    </Canvas>
  );
}

async function renderBoundary(...values: number[]): Promise<void> {
  render(createCanvas(values));
  await flushUpdates();
}

describe('from air into water at 30°', () => {
  beforeEach(() => renderBoundary(1, 1.333, 30));

  test.each([
    ['ray-incident', 30],
    ['ray-refracted', 22.03],
    ['ray-reflection0-0', 150],
    ['guide-normal', 0],
    ['guide-boundary', 90],
  ])('%s runs %d° from straight down', (testID, expectedDeg) => {
    expect(measureTilt(...readPathEnds(testID))).toBeCloseTo(expectedDeg, 1);
  });

  test('the rays meet at the center', () => {
    expect([readPathEnds('ray-incident')[1], readPathEnds('ray-refracted')[0]]).toEqual([
      CENTER,
      CENTER,
    ]);
  });

  test('the normal passes through the center', () => {
    expect(readPathEnds('guide-normal').map(point => point.x)).toEqual([CENTER.x, CENTER.x]);
  });

  test('the arc of θ₁ runs from the upper normal to the incident ray', () => {
    const tilts = readPathEnds('arc-theta1').map(point => measureTilt(point, CENTER));

    expect(tilts).toEqual([expect.closeTo(0, 1), expect.closeTo(30, 1)]);
  });

  test('the arc of θ₂ runs from the lower normal to the refracted ray', () => {
    const tilts = readPathEnds('arc-theta2').map(point => measureTilt(CENTER, point));

    expect(tilts).toEqual([expect.closeTo(0, 1), expect.closeTo(22.03, 1)]);
  });

  test.each(['arc-theta1', 'arc-theta2'])('%s is the short counterclockwise arc', testID => {
    const [largeArcFlag, sweepFlag] = readPathNumbers(testID).slice(5, 7);

    expect([largeArcFlag, sweepFlag]).toEqual([0, 0]);
  });

  test('the lamp points along the incident ray', () => {
    const [x, y] = screen.getByTestId('lamp').props.matrix;

    expect(measureTilt({ x: 0, y: 0 }, { x, y })).toBeCloseTo(30, 5);
  });

  test('a new angle does not render the media again', () => {
    const propsBefore = screen.getByTestId('body-bottom').props;

    screen.rerender(createCanvas([1, 1.333, 31]));

    expect(screen.getByTestId('body-bottom').props).toBe(propsBefore);
  });

  test('a new angle does not render the name of a medium again', () => {
    const propsBefore = screen.getByTestId('label-top').props;

    screen.rerender(createCanvas([1, 1.333, 31]));

    expect(screen.getByTestId('label-top').props).toBe(propsBefore);
  });
});

test('a totally reflected ray leaves upward at its angle of incidence', async () => {
  await renderBoundary(1.333, 1, 60);

  expect(measureTilt(...readPathEnds('ray-reflected'))).toBeCloseTo(120, 1);
});

test('a dashed path that becomes solid gets a new native view', () => {
  render(<MemoPath testID="arrow" d="M0 0V20" strokeDasharray="4 5" />);
  const dashedView = screen.getByTestId('arrow');

  screen.rerender(<MemoPath testID="arrow" d="M0 0V20" />);

  expect(screen.getByTestId('arrow') === dashedView).toBe(false);
});
