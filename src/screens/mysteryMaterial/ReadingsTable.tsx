import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { IconButton } from '../../component/controls/IconButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import { formatSine, type Reading } from '../../utils/practical/readings';
import { formatAngle, formatInputAngle } from '../../utils/text/formatting';
import { expandUnits } from '../../utils/text/speech';

const COLUMN_HEADINGS = ['θ₁', 'θ₂', 'sin θ₁', 'sin θ₂'];

/** With large text, the sines wrap to a second line under their angles. */
function useCellStyle(): TextStyle {
  const styles = useStyles();
  return useWindowLayout().hasLargeText ? styles.halfCell : styles.quarterCell;
}

interface ReadingRowProps {
  reading: Reading;
  onRemove(reading: Reading): void;
}

function ReadingRow({ reading, onRemove }: ReadingRowProps): ReactElement {
  const styles = useStyles();
  const cellStyle = useCellStyle();
  const precision = useAppSelector(selectPrecision);
  const incidence = formatInputAngle(reading.incidenceDeg, precision);
  const refraction = formatAngle(reading.refractionDeg, precision);
  const incidenceSine = formatSine(reading.incidenceDeg);
  const refractionSine = formatSine(reading.refractionDeg);
  const summary = `Incidence ${incidence}, sine ${incidenceSine}. Refraction ${refraction}, sine ${refractionSine}.`;

  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={expandUnits(summary)}
        testID="mystery-reading"
        style={styles.cells}
      >
        <AppText variant="number" color="incidenceAngle" style={cellStyle}>
          {incidence}
        </AppText>
        <AppText variant="number" color="refractionAngle" style={cellStyle}>
          {refraction}
        </AppText>
        <AppText variant="number" style={cellStyle}>
          {incidenceSine}
        </AppText>
        <AppText variant="number" style={cellStyle}>
          {refractionSine}
        </AppText>
      </View>
      <IconButton
        icon="minus-circle-outline"
        color="textMuted"
        label={expandUnits(`Remove the reading at ${incidence}`)}
        onPress={() => onRemove(reading)}
      />
    </View>
  );
}

function EmptyRow(): ReactElement {
  const styles = useStyles();
  const cellStyle = useCellStyle();
  return (
    <View aria-hidden style={[styles.row, styles.emptyRow]}>
      <View style={styles.cells}>
        {COLUMN_HEADINGS.map(heading => (
          <AppText key={heading} color="textMuted" style={cellStyle}>
            –
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface ReadingsTableProps extends Pick<ReadingRowProps, 'onRemove'> {
  readings: readonly Reading[];
  /** Empty rows follow the readings, up to this number of rows. */
  minRowCount: number;
}

export function ReadingsTable({
  readings,
  minRowCount,
  onRemove,
}: ReadingsTableProps): ReactElement {
  const styles = useStyles();
  const cellStyle = useCellStyle();
  const emptyRowCount = Math.max(0, minRowCount - readings.length);
  return (
    <Card padding="none">
      <View aria-hidden style={styles.headings}>
        {COLUMN_HEADINGS.map(heading => (
          <AppText key={heading} variant="footnoteStrong" color="textMuted" style={cellStyle}>
            {heading}
          </AppText>
        ))}
      </View>
      {readings.map(reading => (
        <ReadingRow key={reading.incidenceDeg} reading={reading} onRemove={onRemove} />
      ))}
      {Array.from({ length: emptyRowCount }, (_, index) => (
        <EmptyRow key={index} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  headings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.md,
    marginRight: MIN_TOUCH_SIZE + SPACING.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  emptyRow: { minHeight: MIN_TOUCH_SIZE + 1, paddingRight: MIN_TOUCH_SIZE + SPACING.md },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  quarterCell: { width: '25%', textAlign: 'right' },
  halfCell: { width: '50%', textAlign: 'right' },
}));
