import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { ThumbnailRow, type ThumbnailRowProps } from '../../component/layout/ThumbnailRow';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import type { CustomMaterial } from '../../types/material';
import type { ListRecord, SetupState } from '../../types/records';
import { formatSpokenSummary } from '../../utils/records/setupSummary';
import { formatIndex } from '../../utils/text/formatting';
import { formatCount } from '../../utils/text/text';
import { ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { useSetupSummary } from '../shared/useSetupSummary';

interface RecordPreviewProps<Item = Extract<ListRecord, { name: string }>> {
  record: Item;
  /** The custom materials in the same link. */
  sharedMaterials: CustomMaterial[];
}

function PreviewRow({
  caption,
  ...rowProps
}: ThumbnailRowProps & { caption?: string }): ReactElement {
  const spokenParts = [rowProps.title, ...rowProps.details.map(formatSpokenSummary), caption];
  return (
    <View accessible aria-label={spokenParts.filter(Boolean).join(', ')}>
      <ThumbnailRow {...rowProps}>
        {Boolean(caption) && <AppText variant="footnote">{caption}</AppText>}
      </ThumbnailRow>
    </View>
  );
}

export function SetupPreview({
  record,
  sharedMaterials,
}: RecordPreviewProps<SetupState & { name: string; caption?: string }>): ReactElement {
  const { simulation, summary } = useSetupSummary(record, sharedMaterials);
  return (
    <PreviewRow
      title={record.name}
      details={[summary]}
      thumbnail={<Thumbnail simulation={simulation} {...ROW_THUMBNAIL_SIZE} />}
      caption={record.caption}
    />
  );
}

export function RecordPreview({ record, sharedMaterials }: RecordPreviewProps): ReactElement {
  if ('experimentId' in record) {
    return <SetupPreview record={record} sharedMaterials={sharedMaterials} />;
  }
  if ('nD' in record) {
    return (
      <PreviewRow
        title={record.name}
        details={[`Refractive index ${formatIndex(record.nD)}`]}
        thumbnail={<MaterialThumbnail category="Custom" refractiveIndex={record.nD} />}
      />
    );
  }
  const detail =
    'steps' in record
      ? formatCount(record.steps.length, 'step')
      : formatCount(record.readings.length, 'reading');
  return <PreviewRow title={record.name} details={[detail]} />;
}
