import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import type { CustomMaterial } from '../../types/material';
import type { ListRecord, SetupState } from '../../types/records';
import { formatIndex } from '../../utils/text/formatting';
import { formatCount } from '../../utils/text/text';
import { ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { useSetupSummary } from '../shared/useSetupSummary';

interface PreviewRowProps {
  name: string;
  detail: string;
  caption?: string;
  thumbnail?: ReactNode;
}

interface RecordPreviewProps<Item = Extract<ListRecord, { name: string }>> {
  record: Item;
  /** The custom materials in the same link. */
  sharedMaterials: CustomMaterial[];
}

function PreviewRow({ name, detail, caption = '', thumbnail }: PreviewRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View accessible style={styles.row}>
      {!hasLargeText && thumbnail}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="footnote" color="textMuted">
          {detail}
        </AppText>
        {caption !== '' && <AppText variant="footnote">{caption}</AppText>}
      </View>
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
      name={record.name}
      detail={summary}
      caption={record.caption}
      thumbnail={<Thumbnail simulation={simulation} {...ROW_THUMBNAIL_SIZE} />}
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
        name={record.name}
        detail={`Refractive index ${formatIndex(record.nD)}`}
        thumbnail={<MaterialThumbnail category="Custom" refractiveIndex={record.nD} />}
      />
    );
  }
  const detail =
    'steps' in record
      ? formatCount(record.steps.length, 'step')
      : formatCount(record.readings.length, 'reading');
  return <PreviewRow name={record.name} detail={detail} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
