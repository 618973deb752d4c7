import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { useTheme } from '../../component/theme/ThemeProvider';
import { RADII, SPACING } from '../../component/theme/tokens';

export interface StepPosition {
  stepIndex: number;
  stepCount: number;
  onChangeStep(stepIndex: number): void;
}

interface StepButtonProps {
  label: 'Previous' | 'Next';
  disabled: boolean;
  onPress(): void;
}

function StepButton({ label, disabled, onPress }: StepButtonProps): ReactElement {
  const { colors } = useTheme();
  const isPrimary = label === 'Next' && !disabled;
  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      isRepeatable
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isPrimary ? colors.accent : colors.surfaceRaised }]}
    >
      {label === 'Previous' && <Icon name="chevron-left" color={color} />}
      <AppText variant="bodyStrong" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
      {label === 'Next' && <Icon name="chevron-right" color={color} />}
    </Touchable>
  );
}

/**
 * Previous and Next, which keep their position on every step. Like the toolbar, they have a fixed
 * text size. `children` are shown beside them on a phone in landscape.
 */
export function StepBar({
  stepIndex,
  stepCount,
  onChangeStep,
  children,
}: StepPosition & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const positionText = `${stepIndex + 1} of ${stepCount}`;
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      {isShort && <View style={styles.caption}>{children}</View>}
      <View style={[styles.buttons, isShort ? styles.sideButtons : styles.fullButtons]}>
        <StepButton
          label="Previous"
          disabled={stepIndex === 0}
          onPress={() => onChangeStep(stepIndex - 1)}
        />
        <AppText
          variant="bodyStrong"
          color="textMuted"
          aria-label={`Step ${positionText}`}
          allowFontScaling={false}
          testID="step-position"
        >
          {positionText}
        </AppText>
        <StepButton
          label="Next"
          disabled={stepIndex === stepCount - 1}
          onPress={() => onChangeStep(stepIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  caption: { flex: 1, alignSelf: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  fullButtons: { flex: 1 },
  sideButtons: { width: 296 },
  button: {
    width: 108,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  label: { paddingHorizontal: SPACING.xs },
});
