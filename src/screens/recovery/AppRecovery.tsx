import { useEffect, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { useAppStore } from '../../store/hooks';
import { inputsReset } from '../../store/persistence/storageStatusSlice';
import { settingsChanged } from '../../store/records/settingsSlice';
import { slicesReplaced } from '../../store/rootReducer';
import { RecoveryScreen } from './RecoveryScreen';

/** Follows an error in a tab, or outside every screen. */
export function AppRecovery({ onRestart }: { onRestart(): void }): ReactElement {
  const store = useAppStore();
  // The last tab or its inputs may have caused the error, and a restart would restore them.
  useEffect(() => {
    // No tab draws these two.
    const { bench, mystery } = store.getState();
    store.dispatch(inputsReset());
    store.dispatch(slicesReplaced({ bench, mystery }));
    store.dispatch(settingsChanged({ lastTab: 'Lab' }));
  }, [store]);

  return (
    <RecoveryScreen message="Your saved set-ups, materials and progress are safe. Start again to return to the Lab.">
      <Button label="Start again" onPress={onRestart} />
    </RecoveryScreen>
  );
}
