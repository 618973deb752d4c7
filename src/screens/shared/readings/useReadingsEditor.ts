import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { announceMessage } from '../../../component/hooks/useAnnouncement';
import type { AngleField, Reading } from '../../../types/practical';
import { setAngleText } from '../../../utils/practical/practicals';

/** The operations of a table row. The object keeps its identity between renders. */
export interface RowActions {
  registerInput(rowIndex: number, field: AngleField, input: TextInput | null): void;
  focusInput(rowIndex: number, field: AngleField): void;
  changeText(rowIndex: number, field: AngleField, text: string): void;
  /** Ends the undo step that successive calls of `changeText` share. */
  endTextEdit(): void;
  toggleExclusion(rowIndex: number): void;
  deleteReading(rowIndex: number): void;
}

export interface ReadingsEditor {
  readings: Reading[];
  rowActions: RowActions;
  canUndo: boolean;
  /** Replaces all readings in one undo step. */
  replaceReadings(readings: Reading[]): void;
  undoChange(): void;
}

/** Edits `readings` through `onChange`, and keeps their previous states for undo. */
export function useReadingsEditor(
  readings: Reading[],
  onChange: (readings: Reading[]) => void,
): ReadingsEditor {
  const [history, setHistory] = useState<Reading[][]>([]);
  const [inputsByKey] = useState(() => new Map<string, TextInput | null>());
  const editedKeyRef = useRef<string>(null);

  function replaceReadings(nextReadings: Reading[]): void {
    editedKeyRef.current = null;
    setHistory([...history, readings]);
    onChange(nextReadings);
  }

  function undoChange(): void {
    editedKeyRef.current = null;
    setHistory(history.slice(0, -1));
    onChange(history.at(-1) ?? readings);
  }

  // Each callback is stable and reads the latest render, so the first object serves every render.
  const [rowActions] = useState<RowActions>({
    registerInput: useLatestCallback((rowIndex, field, input) => {
      inputsByKey.set(`${rowIndex}:${field}`, input);
    }),
    focusInput: useLatestCallback((rowIndex, field) => {
      inputsByKey.get(`${rowIndex}:${field}`)?.focus();
    }),
    changeText: useLatestCallback((rowIndex, field, text) => {
      const key = `${rowIndex}:${field}`;
      const applyChange = key === editedKeyRef.current ? onChange : replaceReadings;
      applyChange(setAngleText(readings, rowIndex, field, text));
      editedKeyRef.current = key;
    }),
    endTextEdit: useLatestCallback(() => {
      editedKeyRef.current = null;
    }),
    toggleExclusion: useLatestCallback(rowIndex => {
      replaceReadings(
        readings.map((reading, index) =>
          index === rowIndex ? { ...reading, isExcluded: !reading.isExcluded } : reading,
        ),
      );
    }),
    deleteReading: useLatestCallback(rowIndex => {
      replaceReadings(readings.filter((_, index) => index !== rowIndex));
      announceMessage(`Reading ${rowIndex + 1} deleted`);
    }),
  });
  return { readings, rowActions, canUndo: history.length > 0, replaceReadings, undoChange };
}
