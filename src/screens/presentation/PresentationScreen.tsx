import type { ReactElement } from 'react';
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
      navigationItems={[
        {
          icon: 'bookmark-multiple-outline',
          label: 'Set-ups',
          spokenLabel: 'Saved set-ups',
          onPress: () => navigation.navigate('SavedSetups'),
        },
      ]}
    />
  );
}
