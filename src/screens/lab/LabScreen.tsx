import type { ReactElement } from 'react';
import { Screen } from '../../component/layout/Screen';
import { SetupActions } from '../savedSetups/SetupActions';
import { BoundaryExperiment } from './boundary/BoundaryExperiment';

export function LabScreen(): ReactElement {
  return (
    <Screen title="Lab" actions={<SetupActions setupType="lab" />}>
      <BoundaryExperiment />
    </Screen>
  );
}
