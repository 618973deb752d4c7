import type { CollectionName, StorageProblem, StorageProblems } from '../../types/records';
import { COLLECTION_NAMES, getCollectionLabel } from './collections';
import { joinWithAnd } from '../text/text';

interface ProblemReport {
  title: string;
  message: string;
}

const REPORT_ORDER: StorageProblem[] = ['unreadable', 'newerVersion', 'reset', 'repaired'];

function createReport(problem: StorageProblem, subject: string): ProblemReport {
  switch (problem) {
    case 'unreadable':
      return {
        title: 'Could not load',
        message: `Your ${subject} could not be loaded. Nothing has been deleted.`,
      };
    case 'newerVersion':
      return {
        title: 'Saved by a newer version',
        message: `Update Snellscope to open your ${subject}. Nothing has been deleted.`,
      };
    case 'reset':
      return {
        title: 'Damaged data was reset',
        message: `Your ${subject} could not be recovered and had to be reset.`,
      };
    case 'repaired':
      return {
        title: 'Damaged entries were removed',
        message: `Some entries in your ${subject} could not be recovered. The rest have been kept.`,
      };
  }
}

export function joinCollectionLabels(names: CollectionName[]): string {
  return joinWithAnd(names.map(getCollectionLabel));
}

/** Returns one report for each kind of problem, which names the collections that have it. */
export function describeStorageProblems(problems: StorageProblems): ProblemReport[] {
  return REPORT_ORDER.flatMap(problem => {
    const names = COLLECTION_NAMES.filter(name => problems[name] === problem);
    return names.length === 0 ? [] : [createReport(problem, joinCollectionLabels(names))];
  });
}

/** Whether `problem` leaves stored records that the app has not loaded. */
export function isUnloaded(problem: StorageProblem | null | undefined): boolean {
  return problem === 'unreadable' || problem === 'newerVersion';
}

/** `problem` is that of the collection whose write failed. */
export function describeWriteFailure(
  verb: 'save' | 'delete',
  problem: StorageProblem | null | undefined,
): string {
  return `Could not ${verb}. ${problem === 'newerVersion' ? 'Update the app first' : 'Try again'}`;
}
