import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentPracticalId } from '../../store/inputs/currentPracticalSlice';
import { selectIsCollectionUnloaded } from '../../store/persistence/storageStatusSlice';
import { selectPracticals } from '../../store/records/practicalsSlice';
import type { Practical } from '../../types/practical';
import { createPractical, MAX_PRACTICAL_COUNT } from '../../utils/practical/practicals';
import { useDependencies } from '../shared/DependenciesContext';

/** Returns the open practical, by default the newest. A new one is stored at its first change. */
export function useCurrentPractical(): Practical {
  const { generateId, getCurrentDate } = useDependencies();
  const practicals = useAppSelector(selectPracticals);
  const currentId = useAppSelector(selectCurrentPracticalId) ?? practicals[0]?.id;
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'practicals'));
  const identity = useMemo(() => {
    // A stored practical that has not loaded may have `currentId`, and a save would replace it.
    const id = isUnloaded || currentId === undefined ? generateId() : currentId;
    return { id, createdAt: getCurrentDate().toISOString() };
  }, [currentId, isUnloaded, generateId, getCurrentDate]);
  const isFull = practicals.length >= MAX_PRACTICAL_COUNT;
  return (
    practicals.find(({ id }) => id === currentId) ??
    (isFull ? practicals[0] : undefined) ??
    createPractical(identity, practicals)
  );
}
