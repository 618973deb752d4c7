import type { ReactElement } from 'react';
import { Screen } from '../../component/layout/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectActiveExperimentId } from '../../store/inputs/experimentsSlice';
import { SetupActions } from '../shared/setupSaving/SetupActions';
import { BoundaryExperiment } from './boundary/BoundaryExperiment';
import { ExperimentPicker } from './experiment/ExperimentPicker';
import { TracedExperiment } from './experiment/TracedExperiment';

export function LabScreen(): ReactElement {
  const experimentId = useAppSelector(selectActiveExperimentId);
  return (
    <Screen
      title="Lab"
      titleAccessory={<ExperimentPicker />}
      actions={<SetupActions setupType="lab" />}
    >
      {experimentId === 'boundary' ? (
        <BoundaryExperiment />
      ) : (
        <TracedExperiment key={experimentId} experimentId={experimentId} />
      )}
    </Screen>
  );
}
