import fc from 'fast-check';
import { calculationDeleted, calculationSaved } from '../../../src/store/records/calculationsSlice';
import {
  customMaterialDeleted,
  customMaterialSaved,
} from '../../../src/store/records/customMaterialsSlice';
import { setupDeleted, setupSaved } from '../../../src/store/records/setupsSlice';
import {
  createCalculation,
  createCustomMaterial,
  createSetup,
} from '../../support/recordFactories';

/** `createdAt` identifies the revision of a record. */
export type Revision = { id: string; createdAt: string };

export const COLLECTIONS = [
  {
    name: 'setups',
    createSaveAction: (revision: Revision) => setupSaved(createSetup(revision)),
    createDeleteAction: setupDeleted,
  },
  {
    name: 'customMaterials',
    createSaveAction: (revision: Revision) => customMaterialSaved(createCustomMaterial(revision)),
    createDeleteAction: customMaterialDeleted,
  },
  {
    name: 'calculations',
    createSaveAction: (revision: Revision) => calculationSaved(createCalculation(revision)),
    createDeleteAction: calculationDeleted,
  },
] as const;

const rareBooleans = fc.constantFrom(false, false, false, true);

export const steps = fc.record({
  command: fc.constantFrom(
    ...(['save', 'save', 'save', 'edit', 'edit', 'cancel', 'cancel'] as const),
    ...(['delete', 'delete', 'deleteAll', 'retry', 'restart'] as const),
  ),
  collection: fc.constantFrom(...COLLECTIONS),
  recordIndex: fc.nat(),
  faults: fc.record({
    failReads: rareBooleans,
    failWrites: rareBooleans,
    commitFailedWrites: fc.boolean(),
  }),
  /** The step's storage calls time out, and complete during a later step. */
  timesOut: rareBooleans,
  /** How many storage calls complete before the next step. The others overlap with it. */
  completedCallCount: fc.constantFrom(Infinity, Infinity, 0, 1, 2),
});

export type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

/** Whether a write of `step` can be committed although it is reported as failed. */
export function isAmbiguous({ timesOut, faults }: Step): boolean {
  return timesOut || (faults.failWrites && faults.commitFailedWrites);
}
