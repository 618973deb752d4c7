import { useMemo, type ReactElement } from 'react';
import { SimulationLayout } from '../../component/layout/SimulationLayout';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { useAppDispatch } from '../../store/hooks';
import { mysteryRoundChanged } from '../../store/inputs/mysterySlice';
import type { MysteryRound } from '../../types/practical';
import { analyzeReadings } from '../../utils/practical/analyzeReadings';
import { createMysterySimulation } from '../../utils/practical/mystery/mysteryRound';
import { DEFAULT_METHOD } from '../../utils/practical/practicals';
import { useReadingsEditor } from '../shared/readings/useReadingsEditor';
import { SimulationCanvas } from '../shared/simulation/SimulationCanvas';
import { SimulationFields } from '../shared/simulation/SimulationFields';
import { useSimulationDraft } from '../shared/simulation/useSimulationDraft';
import { ReadingForm } from './ReadingForm';
import { ReadingsSection } from './ReadingsSection';
import { ResultCard } from './ResultCard';

/** How much of the readings is in view under the controls in portrait. */
const VISIBLE_READINGS_HEIGHT = { phone: 60, tablet: 360 };

interface MysteryRoundViewProps {
  round: MysteryRound;
  isAssisted: boolean;
  onEnterAnswer(): void;
  onNextRound(): void;
}

export function MysteryRoundView({
  round,
  isAssisted,
  onEnterAnswer,
  onNextRound,
}: MysteryRoundViewProps): ReactElement {
  const { medium, readings, answer } = round;
  const dispatch = useAppDispatch();
  const { isTablet } = useWindowLayout();
  const simulation = useMemo(() => createMysterySimulation(round, isAssisted), [round, isAssisted]);
  const draft = useSimulationDraft(simulation, ({ inputs }) =>
    dispatch(mysteryRoundChanged({ incidenceDeg: Number(inputs.values.incidenceDeg) })),
  );
  const editor = useReadingsEditor(readings, nextReadings =>
    dispatch(mysteryRoundChanged({ readings: nextReadings })),
  );
  const analysis = useMemo(() => analyzeReadings(readings, DEFAULT_METHOD), [readings]);

  return (
    <SimulationLayout
      canvas={<SimulationCanvas draft={draft} testIDPrefix="mystery" />}
      footer={<ReadingsSection editor={editor} analysis={analysis} isRevealed={answer !== null} />}
      footerHeight={VISIBLE_READINGS_HEIGHT[isTablet ? 'tablet' : 'phone']}
    >
      {answer === null ? (
        <>
          <SimulationFields draft={draft} testIDPrefix="mystery" />
          <ReadingForm
            round={round}
            isAssisted={isAssisted}
            onRecord={reading => editor.replaceReadings([...readings, reading])}
            onEnterAnswer={onEnterAnswer}
          />
        </>
      ) : (
        <ResultCard medium={medium} answer={answer} analysis={analysis} onNextRound={onNextRound} />
      )}
    </SimulationLayout>
  );
}
