import type { ReactElement } from 'react';
import { PillButton } from '../../component/controls/PillButton';
import { Presentation } from '../shared/simulation/Presentation';
import { useStoredSimulationDraft } from '../shared/simulation/useSimulationDraft';
import type { RootScreenProps } from '../shared/useAppNavigation';

export function PresentationScreen({
  navigation,
  route,
}: RootScreenProps<'Presentation'>): ReactElement {
  return (
    <Presentation
      draft={useStoredSimulationDraft(route.params.simulationId)}
      contentKey={route.params.simulationId}
      actions={
        <PillButton
          variant="link"
          icon="bookmark-multiple-outline"
          label="Saved set-ups"
          onPress={() => navigation.navigate('SavedSetups')}
        />
      }
    />
  );
}
