import type { ReactElement } from 'react';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Notice } from '../../component/text/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectStorageProblems } from '../../store/persistence/storageStatusSlice';
import { describeStorageProblems } from '../../utils/records/storageProblems';

const SUCCESS_MESSAGE = 'All your saved data is available again.';

export function StorageProblemList(): ReactElement {
  const reports = describeStorageProblems(useAppSelector(selectStorageProblems));
  const isResolved = reports.length === 0;
  useAnnouncement(isResolved ? SUCCESS_MESSAGE : reports.map(report => report.message).join(' '));
  return (
    <>
      {isResolved && <Notice tone="success" title="Loaded" message={SUCCESS_MESSAGE} />}
      {reports.map(report => (
        <Notice key={report.title} tone="warning" {...report} />
      ))}
    </>
  );
}
