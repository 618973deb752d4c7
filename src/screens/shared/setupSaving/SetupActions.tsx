import type { ReactElement } from 'react';
import { IconButton } from '../../../component/controls/IconButton';
import type { Simulation } from '../../../types/simulation';
import { useAppNavigation } from '../useAppNavigation';
import { SaveSetupButton } from './SaveSetupButton';

/** The header buttons of the Lab and the Prism. */
export function SetupActions({ simulation }: { simulation: Simulation }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        icon="bookmark-multiple-outline"
        label="Saved set-ups"
        onPress={() => navigation.navigate('SavedSetups')}
      />
      <SaveSetupButton simulation={simulation} />
    </>
  );
}
