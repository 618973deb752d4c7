import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure } from '../../component/canvas/Figure';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { Card } from '../../component/layout/Card';
import { ThumbnailRow, type ThumbnailRowProps } from '../../component/layout/ThumbnailRow';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { CustomMaterial } from '../../types/material';
import type { ListRecord, Setup, SetupState } from '../../types/records';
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

/** The only set-up of a link, with a full-size drawing. */
export function SetupFigure({ record, sharedMaterials }: RecordPreviewProps<Setup>): ReactElement {
  const { height } = useWindowDimensions();
  const { simulation, summary } = useSetupSummary(record, sharedMaterials);
  return (
    <Card padding="none">
      <View style={styles.title}>
        <AppText variant="title" role="heading">
          {record.name}
        </AppText>
        <AppText color="textMuted" aria-label={formatSpokenSummary(summary)}>
          {summary}
        </AppText>
      </View>
      <Figure diagram={simulation} height={height / 2} isRounded={false} />
    </Card>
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

const styles = StyleSheet.create({
  title: { padding: SPACING.md },
});
