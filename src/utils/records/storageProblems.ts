import type { CollectionName, StorageProblem, StorageProblems } from '../../types/records';
import { COLLECTION_NAMES } from './collections';
import { joinWithAnd } from '../text/text';

interface ProblemReport {
  title: string;
  message: string;
}

const COLLECTION_LABELS: Record<CollectionName, string> = {
  customMaterials: 'custom materials',
  setups: 'saved set-ups',
  calculations: 'calculation history',
  lessonProgress: 'lesson progress',
  practiceProgress: 'practice results',
  settings: 'settings',
};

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

/** Returns one report for each kind of problem, which names the collections that have it. */
export function describeStorageProblems(problems: StorageProblems): ProblemReport[] {
  return REPORT_ORDER.flatMap(problem => {
    const names = COLLECTION_NAMES.filter(name => problems[name] === problem);
    const subject = joinWithAnd(names.map(name => COLLECTION_LABELS[name]));
    return names.length === 0 ? [] : [createReport(problem, subject)];
  });
}

/** Whether `problem` leaves stored records that the app has not loaded. */
export function isUnloaded(problem: StorageProblem | null | undefined): boolean {
  return problem === 'unreadable' || problem === 'newerVersion';
}
