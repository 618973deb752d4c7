import type { ReactElement } from 'react';
import { RowCard } from '../../component/layout/RowList';
import { SectionHeading } from '../../component/text/SectionHeading';
import type { ListName, ListRecord } from '../../types/records';
import type { SharedRecords } from '../../types/sharing';
import { LIST_COLLECTIONS } from '../../utils/records/collections';
import { listEntries } from '../../utils/sharing/sharedRecords';
import { capitalizeFirstLetter } from '../../utils/text/text';
import { MaterialCard, SetupCard } from './figureCards';
import { RecordPreview } from './RecordPreview';
import { SequencePreview } from './SequencePreview';

const MAX_ROW_COUNT = 8;

interface CollectionPreviewProps {
  name: ListName;
  records: SharedRecords;
}

/** Lists the first records of the collection `name`. Records without names are only counted. */
export function CollectionPreview({ name, records }: CollectionPreviewProps): ReactElement | null {
  const list: ListRecord[] = records[name] ?? [];
  const rows = list.slice(0, MAX_ROW_COUNT).filter(record => 'name' in record);
  if (rows.length === 0) {
    return null;
  }
  const sharedMaterials = records.customMaterials ?? [];
  const onlyRecord = list.length === 1 ? rows[0] : undefined;
  if (onlyRecord !== undefined && 'steps' in onlyRecord && onlyRecord.steps.length > 0) {
    return <SequencePreview sequence={onlyRecord} sharedMaterials={sharedMaterials} />;
  }
  if (onlyRecord !== undefined && 'experimentId' in onlyRecord) {
    return <SetupCard setup={onlyRecord} sharedMaterials={sharedMaterials} />;
  }
  if (onlyRecord !== undefined && 'nD' in onlyRecord && listEntries(records).length === 1) {
    return <MaterialCard material={onlyRecord} />;
  }
  const title = `${LIST_COLLECTIONS[name].recordLabel}${list.length === 1 ? '' : 's'}`;
  return (
    <>
      <SectionHeading
        title={capitalizeFirstLetter(title)}
        detail={list.length > rows.length ? `First ${rows.length} of ${list.length}` : undefined}
      />
      <RowCard>
        {rows.map(record => (
          <RecordPreview key={record.id} record={record} sharedMaterials={sharedMaterials} />
        ))}
      </RowCard>
    </>
  );
}
