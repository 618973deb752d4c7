import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { Notice } from '../../component/text/Notice';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { validateAngleText } from '../../utils/practical/analyzeReadings';
import type { Extraction } from '../../utils/practical/paste/extractReadings';
import type { Line } from '../../utils/practical/paste/splitRows';
import { formatCount, isolateText } from '../../utils/text/text';

const MAX_QUOTED_LENGTH = 40;

function quoteLines(lines: readonly Line[]): string {
  return lines
    .map(({ label, text }) => {
      const characters = Array.from(text.trim().replace(/\s+/g, ' '));
      const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
      return `${label}: ${isolateText(characters.slice(0, MAX_QUOTED_LENGTH).join(''))}${ellipsis}`;
    })
    .join('\n');
}

function AngleText({ text }: { text: string }): ReactElement {
  const isValid = validateAngleText(text).kind === 'valid';
  return (
    <AppText
      variant="number"
      color={isValid ? 'text' : 'danger'}
      numberOfLines={1}
      style={useStyles().cell}
    >
      {isValid ? `${text}°` : `${text} (check)`}
    </AppText>
  );
}

/** Shows what each pasted line will become. */
export function PastePreview({ extraction }: { extraction: Extraction }): ReactElement {
  const styles = useStyles();
  const { readings, unreadableLines, textLines } = extraction;
  return (
    <>
      {unreadableLines.length > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(unreadableLines.length, 'row')} cannot be read`}
          message={`${quoteLines(unreadableLines)}\nCorrect the text here, or later in your table.`}
        />
      )}
      <Card padding="none">
        <View accessible style={styles.row}>
          <AppText variant="footnoteStrong" color="incidenceAngle" style={styles.cell}>
            θ₁ incidence
          </AppText>
          <AppText variant="footnoteStrong" color="refractionAngle" style={styles.cell}>
            θ₂ refraction
          </AppText>
        </View>
        {readings.map(({ incidenceText, refractionText }, index) => (
          <View key={index} accessible style={[styles.row, styles.reading]}>
            <AngleText text={incidenceText} />
            <AngleText text={refractionText} />
          </View>
        ))}
      </Card>
      {textLines.length > 0 && (
        <AppText variant="footnote" color="textMuted">
          {`Read as headings or notes, not as readings:\n${quoteLines(textLines)}`}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: 6 },
  reading: { borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1, textAlign: 'center' },
}));
