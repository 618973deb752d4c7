import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../text/AppText';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces the visible label, with a typeset symbol for example. `label` is still spoken. */
  renderLabel?(color: ColorName): ReactNode;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'background' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              // Android loses the border radius of a flattened view that later gains a background.
              collapsable={false}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {option.renderLabel?.(color) ?? (
                <AppText
                  variant="footnoteStrong"
                  color={color}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.text },
  label: { textAlign: 'center' },
}));
