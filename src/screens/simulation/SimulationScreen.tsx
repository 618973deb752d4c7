import type { ReactElement, ReactNode } from 'react';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { SimulationLayout } from '../../component/layout/SimulationLayout';
import { useAppSelector } from '../../store/hooks';
import { selectLessonTask, selectTaskStartCount } from '../../store/inputs/lessonTaskSlice';
import { selectExperimentId } from '../../store/inputs/simulationsSlice';
import type { SimulationResult } from '../../types/simulationResult';
import { getHiddenAnswersHint } from '../../utils/simulations/definition/answers';
import { prismSimulation } from '../../utils/simulations/prism/prismSimulation';
import { LessonTaskBar } from '../shared/LessonTaskBar';
import { SetupActions } from '../shared/setupSaving/SetupActions';
import { SimulationCanvas } from '../shared/simulation/SimulationCanvas';
import { SimulationFields } from '../shared/simulation/SimulationFields';
import { SimulationToolbar } from '../shared/simulation/SimulationToolbar';
import { useStoredSimulationDraft } from '../shared/simulation/useSimulationDraft';
import { useAppNavigation } from '../shared/useAppNavigation';
import { ChartsCard } from '../shared/simulation/ChartsCard';
import { ExperimentPicker } from './ExperimentPicker';
import { ReadoutCard } from './ReadoutCard';
import { useNotesHeight, SimulationNotes } from '../shared/simulation/SimulationNotes';
import { TableCards } from '../shared/simulation/TableCards';

function getMinCanvasSize({
  inputs,
  charts,
  tables,
}: SimulationResult): 'small' | 'medium' | 'large' {
  if (inputs.values.showProtractor) {
    return 'large';
  }
  return charts.length + tables.length > 0 ? 'small' : 'medium';
}

interface SimulationScreenProps {
  simulationId: string;
  titleAccessory?: ReactNode;
}

function SimulationScreen({ simulationId, titleAccessory }: SimulationScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const draft = useStoredSimulationDraft(simulationId);
  const { inputs, charts, tables } = draft.committedValues;
  const hasChart = charts.length > 0;
  const { isTablet } = useWindowLayout();
  // A chart or else a table takes the position of the readouts, so that it is in view.
  const areReadoutsMoved = hasChart || tables.length > 0;
  const readouts = <ReadoutCard draft={draft} />;
  const taskStartCount = useAppSelector(selectTaskStartCount);
  const hasTask = useAppSelector(state => selectLessonTask(state, simulationId) !== null);
  const suggestion = getHiddenAnswersHint(inputs.values) ?? draft.definition.suggestion;
  const notesHeight = useNotesHeight(draft.definition);

  return (
    <Screen
      title={draft.definition.screenName}
      titleAccessory={titleAccessory}
      actions={<SetupActions simulation={{ id: simulationId, inputs }} />}
    >
      <LessonTaskBar targetId={simulationId} />
      <SimulationLayout
        key={`${simulationId} ${taskStartCount}`}
        revealsResults={hasChart}
        canvas={<SimulationCanvas draft={draft} />}
        minCanvasSize={getMinCanvasSize(draft.committedValues)}
        toolbar={
          <SimulationToolbar
            draft={draft}
            navigationItems={[
              {
                icon: 'arrow-expand',
                label: 'Present',
                spokenLabel: 'Presentation mode',
                onPress: () => navigation.navigate('Presentation', { simulationId }),
              },
            ]}
          />
        }
        results={
          <>
            {hasChart ? <ChartsCard draft={draft} /> : <TableCards draft={draft} />}
            {!areReadoutsMoved && readouts}
          </>
        }
        footer={
          <SimulationNotes
            key={`${charts.length} ${tables.length}`}
            draft={draft}
            suggestion={hasTask ? undefined : suggestion}
          >
            {areReadoutsMoved && !isTablet && readouts}
            {hasChart && <TableCards draft={draft} />}
          </SimulationNotes>
        }
        footerHeight={notesHeight}
      >
        <SimulationFields draft={draft} />
        {areReadoutsMoved && isTablet && readouts}
      </SimulationLayout>
    </Screen>
  );
}

export function LabScreen(): ReactElement {
  const simulationId = useAppSelector(selectExperimentId);
  return <SimulationScreen simulationId={simulationId} titleAccessory={<ExperimentPicker />} />;
}

export function PrismScreen(): ReactElement {
  return <SimulationScreen simulationId={prismSimulation.id} />;
}
