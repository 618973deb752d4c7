import { useEffect, useState } from 'react';
import { announceMessage } from '../../component/hooks/useAnnouncement';
import { getFacts } from '../../store/factSelectors';
import { useAppStore } from '../../store/hooks';
import { selectSettings, settingsChanged } from '../../store/records/settingsSlice';
import type { Fact } from '../../types/fact';
import { chooseFact } from '../../utils/lessons/facts/chooseFact';
import { useDependencies } from '../shared/DependenciesContext';

interface LaunchFact {
  fact: Fact;
  showNextFact(): void;
}

/** Chooses this launch's facts, and stores the first and the last for the next launch to avoid. */
export function useLaunchFact(): LaunchFact {
  const store = useAppStore();
  const { generateRandom } = useDependencies();
  const [{ fact, openingFactId, earlierIds }, setState] = useState(() => {
    const settings = selectSettings(store.getState());
    const previousLaunchIds = [settings.openingFactId, settings.lastFactId];
    const openingFact = chooseFact(getFacts(), previousLaunchIds, generateRandom());
    return { fact: openingFact, openingFactId: openingFact.id, earlierIds: previousLaunchIds };
  });

  useEffect(() => {
    store.dispatch(settingsChanged({ openingFactId, lastFactId: fact.id }));
  }, [store, openingFactId, fact.id]);

  function showNextFact(): void {
    const seenIds = [...earlierIds, fact.id];
    const nextFact = chooseFact(getFacts(), seenIds, generateRandom());
    setState({ fact: nextFact, openingFactId, earlierIds: seenIds });
    announceMessage(nextFact.text);
  }

  return { fact, showNextFact };
}
