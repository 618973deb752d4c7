import { useState } from 'react';
import { useDraft, type Draft } from '../../component/hooks/useDraft';

const INITIAL_INCIDENCE_DEG = 30;

export type IncidenceDraft = Draft<{ incidenceDeg: number }>;

export function useIncidenceDraft(): IncidenceDraft {
  const [values, setValues] = useState({ incidenceDeg: INITIAL_INCIDENCE_DEG });
  return useDraft(values, changes => setValues({ ...values, ...changes }));
}
