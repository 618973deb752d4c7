/** The revision of a record, or null while the record does not exist. */
export type RecordValue = string | null;

interface Change {
  sequenceNumber: number;
  value: RecordValue;
}

/**
 * States what a restart may find: for each record, its last acknowledged change or a later one.
 * A change that was not acknowledged may or may not have been stored.
 */
export class StorageModel {
  private changeCount = 0;
  private readonly changesById = new Map<string, Change[]>();

  /** Sets each of `recordIds` to `value`. `outcome` resolves to whether that was acknowledged. */
  async trackChange(
    recordIds: string[],
    value: RecordValue,
    outcome: Promise<boolean>,
  ): Promise<void> {
    const sequenceNumber = ++this.changeCount;
    for (const id of recordIds) {
      this.changesById.set(id, [...this.getChanges(id), { sequenceNumber, value }]);
    }
    if (await outcome) {
      for (const id of recordIds) {
        const laterChanges = this.getChanges(id).filter(
          change => change.sequenceNumber >= sequenceNumber,
        );
        this.changesById.set(id, laterChanges);
      }
    }
  }

  getRecordIds(): string[] {
    return [...this.changesById.keys()];
  }

  getAllowedValues(recordId: string): RecordValue[] {
    return this.getChanges(recordId).map(change => change.value);
  }

  private getChanges(recordId: string): Change[] {
    return this.changesById.get(recordId) ?? [{ sequenceNumber: 0, value: null }];
  }
}
