import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentPracticalId } from '../../store/inputs/currentPracticalSlice';
import { selectPracticals } from '../../store/records/practicalsSlice';
import type { Practical } from '../../types/practical';
import { createPractical, MAX_PRACTICAL_COUNT } from '../../utils/practical/practicals';
import { useDependencies } from '../shared/DependenciesContext';

/** Returns the open practical, by default the newest. A new one is stored at its first change. */
export function useCurrentPractical(): Practical {
  const { generateId, getCurrentDate } = useDependencies();
  const practicals = useAppSelector(selectPracticals);
  const currentId = useAppSelector(selectCurrentPracticalId) ?? practicals[0]?.id;
  const identity = useMemo(
    () => ({ id: currentId ?? generateId(), createdAt: getCurrentDate().toISOString() }),
    [currentId, generateId, getCurrentDate],
  );
  const isFull = practicals.length >= MAX_PRACTICAL_COUNT;
  return (
    practicals.find(({ id }) => id === currentId) ??
    (isFull ? practicals[0] : undefined) ??
    createPractical(identity, practicals)
  );
}
