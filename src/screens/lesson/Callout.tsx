import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../component/text/AppText';
import { Icon, type IconName } from '../../component/text/Icon';
import type { ColorName } from '../../component/theme/colors';
import { useTheme } from '../../component/theme/ThemeProvider';
import { RADII, SPACING } from '../../component/theme/tokens';
import { applyOpacity } from '../../utils/math/colors';

type CalloutKind = 'workedExample' | 'commonMistake' | 'tryIt';

const CALLOUTS: Record<CalloutKind, { label: string; icon: IconName; color: ColorName }> = {
  workedExample: { label: 'Worked example', icon: 'pencil-outline', color: 'refractionAngle' },
  commonMistake: { label: 'Common mistake', icon: 'alert-outline', color: 'danger' },
  tryIt: { label: 'Your turn', icon: 'gesture-tap', color: 'accentText' },
};

interface CalloutProps {
  kind: CalloutKind;
  children: ReactNode;
}

/** A labeled, tinted panel that sets a part of a lesson apart from its running text. */
export function Callout({ kind, children }: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const { label, icon, color } = CALLOUTS[kind];
  const tint = {
    backgroundColor: applyOpacity(colors[color], 0.06),
    borderColor: applyOpacity(colors[color], 0.3),
  };
  return (
    <View style={[styles.panel, tint]}>
      <View style={styles.header}>
        <Icon name={icon} color={color} size={18} />
        <AppText variant="footnoteStrong" role="heading" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
