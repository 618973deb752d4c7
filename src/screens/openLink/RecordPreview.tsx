import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { ThumbnailRow, type ThumbnailRowProps } from '../../component/layout/ThumbnailRow';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import type { CustomMaterial } from '../../types/material';
import type { ListRecord, SetupState } from '../../types/records';
import { formatIndex } from '../../utils/text/formatting';
import { formatCount } from '../../utils/text/text';
import { ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { useSetupSummary } from '../shared/useSetupSummary';

interface RecordPreviewProps<Item = Extract<ListRecord, { name: string }>> {
  record: Item;
  /** The custom materials in the same link. */
  sharedMaterials: CustomMaterial[];
}

function PreviewRow(props: ThumbnailRowProps): ReactElement {
  return (
    <View accessible>
      <ThumbnailRow {...props} />
    </View>
  );
}

export function SetupPreview({
  record,
  sharedMaterials,
}: RecordPreviewProps<SetupState & { name: string; caption?: string }>): ReactElement {
  const materialsById = new Map(useAppSelector(selectMaterialsById));
  sharedMaterials.forEach(material => materialsById.set(material.id, material));
  const { simulation, summary } = useSetupSummary(record, materialsById);
  return (
    <PreviewRow
      title={record.name}
      details={[summary]}
      thumbnail={<Thumbnail simulation={simulation} {...ROW_THUMBNAIL_SIZE} />}
    >
      {Boolean(record.caption) && <AppText variant="footnote">{record.caption}</AppText>}
    </PreviewRow>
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
