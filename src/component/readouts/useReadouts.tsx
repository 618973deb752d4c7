import type { ReactElement } from 'react';
import type { Readout, SimulationResult } from '../../types/simulationResult';
import { DraftText } from '../controls/DraftValue';
import { useDraftValues, type DraftSource } from '../hooks/useDraft';

export interface DisplayedReadout extends Readout {
  /** `value` as the content of a `Text`. It follows every move of a drag. */
  valueContent: ReactElement;
}

/** Serializes the readouts without their numbers. */
function createLayoutKey({ readouts }: SimulationResult): string {
  return JSON.stringify(
    readouts.map(readout => ({
      ...readout,
      value: readout.isChip ? readout.value : null,
      target: readout.target?.key,
    })),
  );
}

/** Returns the readouts of `draft`. A move that changes only numbers does not re-render the caller. */
export function useReadouts(draft: DraftSource<SimulationResult>): DisplayedReadout[] {
  return useDraftValues(draft, createLayoutKey).readouts.map((readout, index) => ({
    ...readout,
    valueContent: <DraftText draft={draft} selectText={({ readouts }) => readouts[index]?.value} />,
  }));
}
