import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MaterialCategory } from '../../types/material';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../text/AppText';
import { ColorDot } from '../text/ColorDot';
import { Icon } from '../text/Icon';
import { getCategoryColor } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../theme/tokens';
import { Touchable, type PressProps } from './Touchable';

interface MediumButtonProps extends PressProps {
  /** The medium's role, such as "Top". */
  label: string;
  mediumName: string;
  category: MaterialCategory | null;
  /** Names the action at the end of the button, where it fits. */
  actionLabel?: string;
}

/** Shows a medium and opens its picker. */
export function MediumButton({
  label,
  mediumName,
  category,
  actionLabel,
  ...pressProps
}: MediumButtonProps): ReactElement {
  const styles = useStyles();
  const { isNarrow, isShort } = useWindowLayout();
  // In a narrow column the name needs the width of the dot and the padding.
  const isCompact = isNarrow || isShort;
  const summary = `${label}: ${mediumName}`;
  return (
    <Touchable
      aria-label={actionLabel === undefined ? summary : `${actionLabel}. ${summary}`}
      accessibilityHint="Opens the list of materials"
      {...pressProps}
      style={[styles.button, isCompact && styles.compact]}
    >
      {!isCompact && <ColorDot color={getCategoryColor(category)} />}
      <View style={styles.text}>
        <View style={actionLabel === undefined && styles.wideLabel}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {mediumName}
        </AppText>
      </View>
      {actionLabel !== undefined && (
        <AppText
          variant="footnoteStrong"
          color="accentText"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {actionLabel}
        </AppText>
      )}
      <Icon name="chevron-down" size={18} color={actionLabel ? 'accentText' : 'textMuted'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  compact: { gap: 2, paddingLeft: SPACING.sm },
  text: { flex: 1 },
  // The label is above the chevron, so "Bottom (infrared)" can extend over it.
  wideLabel: { marginRight: -SPACING.xl },
}));
