import { useMemo, useState, type ReactElement } from 'react';
import { Figure } from '../../component/canvas/Figure';
import { ChartCard } from '../../component/charts/ChartCard';
import { ChartMarker } from '../../component/charts/ChartMarker';
import { PillButton } from '../../component/controls/PillButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import type { ChartDrawing, LessonDrawing } from '../../types/lessonFigure';
import type { Simulation } from '../../types/simulation';
import { createPauseAction } from '../../utils/simulations/definition/instrumentTools';

const PHONE_CANVAS_HEIGHT = 240;
const TABLET_CANVAS_HEIGHT = 320;

function WaveFigure({
  simulation,
  height,
}: {
  simulation: Simulation;
  height: number;
}): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  const { icon, label } = createPauseAction(isPaused);
  return (
    <>
      <Figure diagram={simulation} height={height} areWavesPaused={isPaused} />
      <PillButton
        variant="link"
        icon={icon}
        label={label}
        isRepeatable
        onPress={() => setIsPaused(!isPaused)}
      />
    </>
  );
}

function Chart({ title, legend, description, createData, marker }: ChartDrawing): ReactElement {
  const data = useMemo(() => createData(), [createData]);
  return (
    <ChartCard title={title} caption={legend} description={description} data={data}>
      <ChartMarker {...marker} />
    </ChartCard>
  );
}

export function LessonDrawingView({ drawing }: { drawing: LessonDrawing }): ReactElement {
  const { isTablet } = useWindowLayout();
  const height = isTablet ? TABLET_CANVAS_HEIGHT : PHONE_CANVAS_HEIGHT;
  if ('createData' in drawing) {
    return <Chart {...drawing} />;
  }
  if ('inputs' in drawing && drawing.inputs.values.showWaves) {
    return <WaveFigure simulation={drawing} height={height} />;
  }
  return <Figure diagram={drawing} height={height} />;
}
