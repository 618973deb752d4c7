import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII } from '../../component/theme/tokens';
import type { Setup } from '../../types/records';
import { formatSpokenSummary } from '../../utils/records/setupSummary';
import { RecordRow } from '../shared/setupList/RecordRow';
import { useSetupSummary } from '../shared/useSetupSummary';

interface SetupOptionProps {
  setup: Setup;
  /** The number that the set-up's step will have, or null when it is not selected. */
  stepNumber: number | null;
  onToggle(setup: Setup): void;
}

export const SetupOption = memo(function SetupOption({
  setup,
  stepNumber,
  onToggle,
}: SetupOptionProps): ReactElement {
  const styles = useStyles();
  const { simulation, summary } = useSetupSummary(setup);
  const isSelected = stepNumber !== null;
  return (
    <RecordRow
      simulation={simulation}
      title={setup.name}
      details={[summary]}
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${setup.name}, ${isSelected ? `step ${stepNumber}` : formatSpokenSummary(summary)}`}
      accessory={
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          <AppText variant="footnoteStrong" color="onAccent" allowFontScaling={false}>
            {stepNumber}
          </AppText>
        </View>
      }
      onPress={() => onToggle(setup)}
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selectedBadge: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
