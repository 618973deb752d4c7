import fc from 'fast-check';
import {
  commitChange,
  deleteAllData,
  loadStoredData,
  revertRecord,
  storeChange,
} from '../../../src/store/persistence/persistenceThunks';
import {
  selectHasUnloadedData,
  selectIsHydrated,
} from '../../../src/store/persistence/storageStatusSlice';
import type { RecordRevision } from '../../../src/store/records/listActions';
import { createMemoryStorage } from '../../support/memoryStorage';
import { getStoredCollection } from '../../support/seededStorage';
import { COLLECTIONS, isAmbiguous, steps, type Revision, type Step } from './randomSteps';
import { startProcess } from './simulatedProcess';
import { StorageModel, type RecordValue } from './storageModel';

const SEQUENCE_COUNT = 300;

/** Applies steps to the app and to the expected result. */
class SequenceRunner {
  readonly storage = createMemoryStorage();
  readonly model = new StorageModel();
  /** What the user expects: a failed save counts, a failed deletion or a cancelled save does not. */
  expectedRevisions = new Map<string, RecordValue>();
  private process = startProcess(this.storage);
  private cancellableSave: (RecordRevision & { record: Revision | undefined }) | null = null;

  getStoredRevisions(): Map<string, RecordValue> {
    const records = COLLECTIONS.flatMap(
      ({ name }): Revision[] => getStoredCollection(this.storage, name) ?? [],
    );
    return new Map(records.map(({ id, createdAt }) => [id, createdAt]));
  }

  async runStep(step: Step, stepIndex: number): Promise<void> {
    Object.assign(this.storage.faults, step.faults);
    const operation = this.runCommand(step, stepIndex);
    if (step.timesOut) {
      await this.process.completeCalls(Math.min(step.completedCallCount, 1));
      await this.process.timeOutCalls(operation);
    } else {
      // A confirmation sheet is open until a deletion settles, so no other step overlaps it.
      const isDeletion = step.command === 'delete' || step.command === 'deleteAll';
      await this.process.completeCalls(isDeletion ? Infinity : step.completedCallCount);
    }
  }

  async recoverStorage(): Promise<void> {
    Object.assign(this.storage.faults, { failReads: false, failWrites: false });
    this.process.store.dispatch(loadStoredData());
    await this.process.completeCalls();
  }

  /** A key that was never read cannot be rewritten after a removal that commits and rejects. */
  private hasLoadedAllData(): boolean {
    const state = this.process.store.getState();
    return selectIsHydrated(state) && !selectHasUnloadedData(state);
  }

  private setExpected(ids: string[], value: RecordValue): void {
    ids.forEach(id =>
      value === null ? this.expectedRevisions.delete(id) : this.expectedRevisions.set(id, value),
    );
  }

  private async trackDeletion(ids: string[], outcome: Promise<boolean>): Promise<void> {
    await this.model.trackChange(ids, null, outcome);
    this.setExpected((await outcome) ? ids : [], null);
  }

  private trackSave(id: string, value: RecordValue, outcome: Promise<boolean>): Promise<void> {
    this.setExpected([id], value);
    return this.model.trackChange([id], value, outcome);
  }

  private async runCommand(step: Step, stepIndex: number): Promise<void> {
    const { command, collection, recordIndex } = step;
    const { dispatch, getState } = this.process.store;
    const records = getState()[collection.name];
    const record = command === 'save' ? undefined : records[recordIndex % records.length];
    const original = this.cancellableSave;
    this.cancellableSave = command === 'retry' ? original : null;
    if (command === 'restart') {
      this.process = startProcess(this.storage);
      this.expectedRevisions = this.getStoredRevisions();
    } else if (command === 'retry') {
      await dispatch(loadStoredData());
    } else if (command === 'deleteAll' && (!isAmbiguous(step) || this.hasLoadedAllData())) {
      await this.trackDeletion(this.model.getRecordIds(), dispatch(deleteAllData()));
    } else if (command === 'delete' && record !== undefined) {
      const action = collection.createDeleteAction(record.id);
      await this.trackDeletion([record.id], dispatch(commitChange(action)));
    } else if (command === 'cancel' && original !== null) {
      const outcome = dispatch(revertRecord(original)).then(() => false);
      await this.trackSave(original.id, original.record?.createdAt ?? null, outcome);
    } else if (command === 'save' || command === 'edit') {
      const id = record?.id ?? `id-${stepIndex}`;
      const createdAt = new Date(stepIndex).toISOString();
      this.cancellableSave = { name: collection.name, id, record };
      const action = collection.createSaveAction({ id, createdAt });
      await this.trackSave(id, createdAt, dispatch(storeChange(action)));
    }
  }
}

const sequences = fc.array(steps, { minLength: 1, maxLength: 30, size: 'max' });

test('a restart at any step loses no acknowledged record and restores no deleted one', async () => {
  const property = fc.asyncProperty(sequences, async sequence => {
    const runner = new SequenceRunner();
    for (const [stepIndex, step] of sequence.entries()) {
      await runner.runStep(step, stepIndex);

      const revisions = runner.getStoredRevisions();
      const violatingIds = runner.model
        .getRecordIds()
        .filter(id => !runner.model.getAllowedValues(id).includes(revisions.get(id) ?? null));
      expect(violatingIds).toEqual([]);
    }
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT });
});

test('recovered storage holds every save that was not canceled or deleted', async () => {
  const property = fc.asyncProperty(sequences, async sequence => {
    const runner = new SequenceRunner();
    for (const [stepIndex, step] of sequence.entries()) {
      await runner.runStep(step, stepIndex);
    }

    await runner.recoverStorage();

    expect(runner.getStoredRevisions()).toEqual(runner.expectedRevisions);
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT });
});
