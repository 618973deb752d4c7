import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Readout } from '../../types/simulationResult';
import { speakValue } from '../../utils/text/speech';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { TONE_COLOR_NAMES } from './toneColorNames';

interface ReadoutChipsProps {
  readouts: readonly Readout[];
  testIDPrefix: string;
}

/** A row of those `readouts` that are chips. */
export function ReadoutChips({ readouts, testIDPrefix }: ReadoutChipsProps): ReactElement | null {
  const styles = useStyles();
  const chips = readouts.filter(readout => readout.isChip);
  if (chips.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {chips.map(({ id, label, value, tone }) => (
        <AppText
          key={id}
          variant="footnoteStrong"
          color={TONE_COLOR_NAMES[tone]}
          aria-label={speakValue(label, value)}
          testID={`${testIDPrefix}-${id}`}
          style={styles.chip}
        >
          {value === '?' ? `${label}: ?` : value}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The minimum size keeps the row on a line of its own, however many chips it has.
  row: {
    minWidth: '55%',
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.xs,
  },
  chip: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
