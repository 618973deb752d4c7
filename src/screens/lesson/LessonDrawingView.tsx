import { useMemo, useState, type ReactElement } from 'react';
import { Canvas, useViewport } from '../../component/canvas/Canvas';
import { Figure } from '../../component/canvas/Figure';
import { SceneView } from '../../component/canvas/SceneView';
import { ChartCard } from '../../component/charts/ChartCard';
import { ChartMarker } from '../../component/charts/ChartMarker';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { getBuiltInMedium } from '../../store/builtInMedia';
import type { ChartDrawing, LessonDrawing } from '../../types/lessonFigure';
import type { BoundaryInputs } from '../../types/simulation';
import {
  buildInstrumentedScene,
  createBoundaryDiagram,
} from '../../utils/simulations/boundary/boundaryModel';
import { describeBoundaryInputs } from '../../utils/simulations/boundary/describeBoundary';
import { createPauseButton } from '../shared/pauseButton';

const PHONE_CANVAS_HEIGHT = 240;
const TABLET_CANVAS_HEIGHT = 320;

function WaveScene({
  inputs,
  isPaused,
}: {
  inputs: BoundaryInputs;
  isPaused: boolean;
}): ReactElement {
  const options = { ...inputs.options, showWavefronts: true, hidePartialReflection: true };
  const diagram = createBoundaryDiagram(inputs);
  const scene = buildInstrumentedScene(diagram, { ...inputs, options }, useViewport());
  return <SceneView scene={scene} areWavesPaused={isPaused} />;
}

function WaveCanvas({ inputs, height }: { inputs: BoundaryInputs; height: number }): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  const pauseButton = createPauseButton(isPaused, () => setIsPaused(!isPaused));
  return (
    <Canvas description={describeBoundaryInputs(inputs)} height={height} buttons={[pauseButton]}>
      <WaveScene inputs={inputs} isPaused={isPaused} />
    </Canvas>
  );
}

function Chart({ title, legend, description, createData, marker }: ChartDrawing): ReactElement {
  const data = useMemo(() => createData(getBuiltInMedium), [createData]);
  return (
    <ChartCard title={title} caption={legend} description={description} data={data}>
      {marker && <ChartMarker {...marker} />}
    </ChartCard>
  );
}

export function LessonDrawingView({ drawing }: { drawing: LessonDrawing }): ReactElement {
  const { isTablet } = useWindowLayout();
  const height = isTablet ? TABLET_CANVAS_HEIGHT : PHONE_CANVAS_HEIGHT;
  switch (drawing.kind) {
    case 'simulation':
      return <Figure diagram={drawing.simulation} height={height} />;
    case 'wavefronts':
      return <WaveCanvas inputs={drawing.inputs} height={height} />;
    case 'scene':
      return <Figure diagram={drawing} height={height} />;
    case 'chart':
      return <Chart {...drawing} />;
  }
}
