import type { ListName, StoredData } from './records';

/** The records in a link. A collection without any is absent. */
export type SharedRecords = Partial<Pick<StoredData, ListName>>;

/** The position of a link among those that together hold all of a user's data. */
export interface LinkPart {
  /** From 1 to `count`. */
  number: number;
  count: number;
}

export interface LinkContent {
  records: SharedRecords;
  part: LinkPart | null;
}

export type LinkProblem = 'incomplete' | 'altered' | 'tooLarge' | 'newerVersion' | 'invalidContent';

export type LinkResult<Content> =
  ({ kind: 'valid' } & Content) | { kind: 'invalid'; problem: LinkProblem };
