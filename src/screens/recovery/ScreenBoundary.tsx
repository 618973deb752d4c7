import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../component/controls/Button';
import type { AppStore } from '../../store/createAppStore';
import { useAppStore } from '../../store/hooks';
import { benchEdited } from '../../store/inputs/benchSlice';
import { formCleared, formulaSelected } from '../../store/inputs/calculatorSlice';
import { mysteryRoundDiscarded } from '../../store/inputs/mysterySlice';
import { roundDiscarded } from '../../store/inputs/practiceRoundsSlice';
import {
  experimentSelected,
  selectExperimentId,
  simulationReset,
} from '../../store/inputs/simulationsSlice';
import { EMPTY_BENCH } from '../../utils/simulations/bench/model/createBench';
import { boundarySimulation } from '../../utils/simulations/boundary/boundarySimulation';
import { prismSimulation } from '../../utils/simulations/prism/prismSimulation';
import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen } from './RecoveryScreen';

/** The screens whose unfinished work could make them throw at every visit. */
const RESETS_BY_ROUTE: Partial<
  Record<string, { label: string; resetWork(store: AppStore): void }>
> = {
  Lab: {
    label: 'Reset this experiment',
    resetWork({ dispatch, getState }) {
      dispatch(simulationReset(selectExperimentId(getState())));
      dispatch(experimentSelected(boundarySimulation.id));
    },
  },
  Prism: {
    label: 'Reset the Prism',
    resetWork: ({ dispatch }) => dispatch(simulationReset(prismSimulation.id)),
  },
  Calculator: {
    label: 'Clear this problem',
    resetWork({ dispatch }) {
      dispatch(formCleared());
      dispatch(formulaSelected('snell'));
    },
  },
  Bench: {
    label: 'Clear the Bench',
    resetWork: ({ dispatch }) => dispatch(benchEdited(EMPTY_BENCH)),
  },
  MysteryMaterial: {
    label: 'Discard this round',
    resetWork: ({ dispatch }) => dispatch(mysteryRoundDiscarded()),
  },
  PracticeRound: {
    label: 'Discard this round',
    resetWork: ({ dispatch }) => dispatch(roundDiscarded()),
  },
};

const MESSAGE = 'This screen could not be shown. Your work has been kept.';

function ScreenRecovery({ onRetry }: { onRetry(): void }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const reset = RESETS_BY_ROUTE[useRoute().name];

  function resetAndRetry(): void {
    reset?.resetWork(store);
    onRetry();
  }

  return (
    <RecoveryScreen
      message={reset ? `${MESSAGE} If this happens every time, start it afresh.` : MESSAGE}
    >
      {navigation.getState()?.type === 'tab' ? (
        <Button label="Try again" onPress={onRetry} />
      ) : (
        <Button label="Go back" onPress={navigation.goBack} />
      )}
      {reset && <Button label={reset.label} variant="secondary" onPress={resetAndRetry} />}
    </RecoveryScreen>
  );
}

function renderFallback(remountChildren: () => void): ReactElement {
  return <ScreenRecovery onRetry={remountChildren} />;
}

/** Confines an error to one screen or tab. Only that screen's work is reset, and only on request. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
}
