import type { ReactElement } from 'react';
import { Canvas, useViewport } from '../../component/canvas/Canvas';
import { SceneView } from '../../component/canvas/SceneView';
import { useDraftValues } from '../../component/hooks/useDraft';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import { buildBoundaryScene } from '../../utils/simulations/boundary/boundaryScene';
import { createMysteryDiagram, describeMystery } from '../../utils/practical/mysteryDiagram';
import type { MysteryRound } from '../../utils/practical/mysteryRound';
import { createIncidenceDragHandlers } from '../shared/incidenceDrag';
import type { IncidenceDraft } from './useIncidenceDraft';

interface MysteryCanvasProps {
  round: MysteryRound;
  draft: IncidenceDraft;
}

function MysteryDrawing({ round, draft }: MysteryCanvasProps): ReactElement {
  const viewport = useViewport();
  const precision = useAppSelector(selectPrecision);
  const { incidenceDeg } = useDraftValues(draft);

  return (
    <SceneView
      scene={buildBoundaryScene(createMysteryDiagram(round, incidenceDeg, precision), viewport)}
      {...createIncidenceDragHandlers(draft, viewport)}
      testIDPrefix="mystery"
    />
  );
}

export function MysteryCanvas({ round, draft }: MysteryCanvasProps): ReactElement {
  return (
    <Canvas
      description={describeMystery(round, draft.committedValues.incidenceDeg)}
      testID="mystery-canvas"
    >
      <MysteryDrawing round={round} draft={draft} />
    </Canvas>
  );
}
