import { useMemo, type ReactElement } from 'react';
import { SwitchRow } from '../../component/controls/SwitchRow';
import { Card } from '../../component/layout/Card';
import { useAppDispatch } from '../../store/hooks';
import { mysteryAssistanceToggled, mysteryRoundChanged } from '../../store/inputs/mysterySlice';
import type { MysteryRound } from '../../types/practical';
import { analyzeReadings } from '../../utils/practical/analyzeReadings';
import { createMysterySimulation } from '../../utils/practical/mystery/mysteryRound';
import { DEFAULT_METHOD } from '../../utils/practical/practicals';
import { INCIDENCE_SLIDER } from '../../utils/simulations/definition/sliders';
import { ReadingsTable } from '../shared/readings/ReadingsTable';
import { useReadingsEditor } from '../shared/readings/useReadingsEditor';
import { SimulationCanvas } from '../shared/simulation/SimulationCanvas';
import { SimulationSlider } from '../shared/simulation/SimulationSlider';
import { useSimulationDraft } from '../shared/simulation/useSimulationDraft';
import { MysteryGraphCard } from './MysteryGraphCard';
import { MysteryLayout } from './MysteryLayout';
import { ReadingForm } from './ReadingForm';
import { ResultCard } from './ResultCard';

/** A real lamp is set on a whole degree of the protractor. */
const ANGLE_SLIDER = {
  ...INCIDENCE_SLIDER,
  range: { min: 0, max: 89, step: 1 },
  testName: 'incidence',
};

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
  const simulation = useMemo(() => createMysterySimulation(round, isAssisted), [round, isAssisted]);
  const draft = useSimulationDraft(simulation, ({ inputs }) =>
    dispatch(mysteryRoundChanged({ incidenceDeg: Number(inputs.values.incidenceDeg) })),
  );
  const editor = useReadingsEditor(readings, nextReadings =>
    dispatch(mysteryRoundChanged({ readings: nextReadings })),
  );
  const analysis = useMemo(() => analyzeReadings(readings, DEFAULT_METHOD), [readings]);
  const isRevealed = answer !== null;

  const table = (
    <>
      {!isRevealed && (
        <Card padding="rows">
          <SwitchRow
            icon="auto-fix"
            label="Read θ₂ for me"
            value={isAssisted}
            onChange={value => dispatch(mysteryAssistanceToggled(value))}
          />
        </Card>
      )}
      <ReadingsTable editor={editor} analysis={analysis} hidesIndex={!isRevealed} />
    </>
  );
  return (
    <MysteryLayout canvas={<SimulationCanvas draft={draft} testIDPrefix="mystery" />} table={table}>
      {isRevealed ? (
        <ResultCard medium={medium} answer={answer} analysis={analysis} onNextRound={onNextRound} />
      ) : (
        <>
          <SimulationSlider
            draft={draft}
            control={ANGLE_SLIDER}
            layout="inline"
            testIDPrefix="mystery"
          />
          <ReadingForm
            round={round}
            isAssisted={isAssisted}
            onRecord={reading => editor.replaceReadings([...readings, reading])}
          />
        </>
      )}
      <MysteryGraphCard analysis={analysis} isRevealed={isRevealed} onEnterAnswer={onEnterAnswer} />
    </MysteryLayout>
  );
}
