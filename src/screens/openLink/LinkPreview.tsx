import { useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { PageFooter } from '../../component/layout/PageFooter';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { useToast } from '../../component/overlays/ToastProvider';
import { AppText } from '../../component/text/AppText';
import { ErrorText } from '../../component/text/ErrorText';
import { Notice } from '../../component/text/Notice';
import { SectionHeading } from '../../component/text/SectionHeading';
import { useAppSelector, useAppStore } from '../../store/hooks';
import {
  importRecords,
  selectCanImport,
  selectImportPlan,
} from '../../store/records/importRecords';
import type { LinkContent, SharedRecords } from '../../types/sharing';
import { listImportNotices } from '../../utils/sharing/importNotices';
import {
  describeRecords,
  listCollectionNames,
  listEntries,
} from '../../utils/sharing/sharedRecords';
import { RecordCounts } from '../shared/sharing/RecordCounts';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { CollectionPreview } from './CollectionPreview';
import { useShowRecords } from './useShowRecords';

/** Returns whether `records` is one named record, with the custom materials that it uses. */
function isSingleItem(records: SharedRecords): boolean {
  const entries = listEntries(records).filter(({ name }) => name !== 'customMaterials');
  return entries.length <= 1 && entries.every(({ record }) => 'name' in record);
}

interface LinkPreviewProps {
  content: LinkContent;
  /** Called after a part that is not the last. */
  onNextPart(): void;
}

function ImportPreview({ content: { records, part }, onNextPart }: LinkPreviewProps): ReactElement {
  const store = useAppStore();
  const showToast = useToast();
  const showRecords = useShowRecords();
  // The plan is fixed, so that the preview does not change while its records are being added.
  const [plan] = useState(() => selectImportPlan(store.getState(), records));
  const [status, setStatus] = useState<'idle' | 'importing' | 'failed'>('idle');
  const hasNewRecords = listCollectionNames(plan.newRecords).length > 0;
  const hasExcessRecords = listCollectionNames(plan.excessRecords).length > 0;
  // Reversed, so that the materials follow the records that use them.
  const names = listCollectionNames(records).reverse();
  const subject = part === null ? 'This link' : `Part ${part.number} of ${part.count}`;
  const summary = `${subject} holds ${describeRecords(records)}.`;
  useAnnouncement(summary);

  async function confirmImport(): Promise<void> {
    setStatus('importing');
    if (!(await store.dispatch(importRecords(records)))) {
      setStatus('failed');
    } else if (part !== null && part.number < part.count) {
      showToast(`Part ${part.number} is here. Now open part ${part.number + 1}`);
      onNextPart();
    } else {
      if (hasNewRecords) {
        showToast('Added to this phone');
      }
      showRecords({ ...plan.existingRecords, ...plan.newRecords });
    }
  }

  const addLabel = hasExcessRecords ? 'Add what fits' : 'Add to this phone';
  const idleLabel = hasNewRecords ? addLabel : 'Continue';
  return (
    <>
      <ScrollPage>
        {listImportNotices(plan).map(notice => (
          <Notice key={notice.message} {...notice} />
        ))}
        {(part !== null || !isSingleItem(records)) && (
          <>
            <SectionHeading title={`${subject} holds`} />
            <RecordCounts records={records} />
          </>
        )}
        {names.map(name => (
          <CollectionPreview key={name} name={name} records={records} />
        ))}
      </ScrollPage>
      <PageFooter>
        {status === 'failed' && <ErrorText message="Could not save. Try again" />}
        <Button
          label={status === 'importing' && hasNewRecords ? 'Adding…' : idleLabel}
          disabled={status === 'importing'}
          testID="link-confirm"
          onPress={confirmImport}
        />
      </PageFooter>
    </>
  );
}

export function LinkPreview(props: LinkPreviewProps): ReactElement {
  const canImport = useAppSelector(state => selectCanImport(state, props.content.records));
  if (canImport) {
    return <ImportPreview {...props} />;
  }
  return (
    <ScrollPage>
      <AppText color="textMuted">This link can be opened once your saved data has loaded.</AppText>
      <StorageStatusCard />
    </ScrollPage>
  );
}
