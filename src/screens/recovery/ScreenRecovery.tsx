import { useRoute } from '@react-navigation/native';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { useAppDispatch } from '../../store/hooks';
import { benchEdited } from '../../store/inputs/benchSlice';
import { mysterySlice } from '../../store/inputs/mysterySlice';
import { practiceRoundsSlice } from '../../store/inputs/practiceRoundsSlice';
import { slicesReplaced } from '../../store/rootReducer';
import { EMPTY_BENCH } from '../../utils/simulations/bench/model/createBench';
import { useAppNavigation } from '../shared/useAppNavigation';
import { RecoveryScreen } from './RecoveryScreen';

/** The screens whose unfinished work could make them throw at every visit. */
const RESETS_BY_ROUTE: Partial<Record<string, { label: string; action: UnknownAction }>> = {
  Bench: { label: 'Clear the Bench', action: benchEdited(EMPTY_BENCH) },
  MysteryMaterial: {
    label: 'Discard this round',
    action: slicesReplaced({ mystery: mysterySlice.getInitialState() }),
  },
  PracticeRound: {
    label: 'Discard my unfinished rounds',
    action: slicesReplaced({ practiceRounds: practiceRoundsSlice.getInitialState() }),
  },
};

const MESSAGE = 'This screen could not be shown. Your work has been kept.';

/**
 * Follows an error in a screen above the tabs. A start never opens such a screen, so its work
 * cannot cause a crash loop, and is reset only on request.
 */
export function ScreenRecovery({ onRetry }: { onRetry(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const reset = RESETS_BY_ROUTE[useRoute().name];

  function resetWork(action: UnknownAction): void {
    dispatch(action);
    onRetry();
  }

  return (
    <RecoveryScreen
      message={reset ? `${MESSAGE} If this happens every time, start it afresh.` : MESSAGE}
    >
      <Button label="Go back" onPress={navigation.goBack} />
      {reset && (
        <Button label={reset.label} variant="secondary" onPress={() => resetWork(reset.action)} />
      )}
    </RecoveryScreen>
  );
}
