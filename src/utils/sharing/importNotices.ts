import { LIST_COLLECTIONS } from '../records/collections';
import { formatCount, joinWithAnd } from '../text/text';
import type { ImportPlan } from './planImport';
import { describeRecords, listCollectionNames } from './sharedRecords';

interface ImportNotice {
  tone: 'info' | 'warning';
  title: string;
  message: string;
}

/** Explains each way in which an import differs from adding every record as it is. */
export function listImportNotices(plan: ImportPlan): ImportNotice[] {
  const { newRecords, existingRecords, excessRecords, copyCount } = plan;
  const notices: ImportNotice[] = [];
  const limits = listCollectionNames(excessRecords).map(name => {
    const { maxCount = 0, recordLabel } = LIST_COLLECTIONS[name];
    return formatCount(maxCount, recordLabel);
  });
  if (limits.length > 0) {
    notices.push({
      tone: 'warning',
      title: `${describeRecords(excessRecords)} will not fit`,
      message: `You can keep up to ${joinWithAnd(limits)}. Delete some, then open this link again to add the rest.`,
    });
  }
  if (listCollectionNames(existingRecords).length > 0) {
    const isComplete = listCollectionNames(newRecords).length === 0 && limits.length === 0;
    notices.push({
      tone: 'info',
      title: isComplete ? 'Nothing to add' : 'Partly here already',
      message: `You already have ${isComplete ? 'everything' : describeRecords(existingRecords)} from this link.`,
    });
  }
  if (copyCount > 0) {
    notices.push({
      tone: 'info',
      title: 'Your version is kept',
      message: `You have a different version of ${formatCount(copyCount, 'item')}. The link’s is added beside yours.`,
    });
  }
  return notices;
}
