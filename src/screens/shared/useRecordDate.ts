import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatRecordDate } from '../../utils/text/dates';
import { useDependencies } from './DependenciesContext';

const CLOCK_POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  // Timers do not run while the app is in the background.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Formats `isoDate`, and re-renders when "Today" or "Yesterday" no longer holds. */
export function useRecordDate(isoDate: string): string {
  const { getCurrentDate } = useDependencies();
  return useSyncExternalStore(subscribeToClock, () => formatRecordDate(isoDate, getCurrentDate()));
}
