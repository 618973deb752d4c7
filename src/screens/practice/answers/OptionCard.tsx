import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../component/text/AppText';
import { Icon, type IconName } from '../../../component/text/Icon';
import type { ColorName } from '../../../component/theme/colors';
import { useTheme } from '../../../component/theme/ThemeProvider';
import { RADII, SPACING } from '../../../component/theme/tokens';

type OptionState = 'unselected' | 'selected' | 'rejected' | 'correct' | 'wrong';

const STATE_STYLES: Record<OptionState, { icon: IconName; color: ColorName; border: ColorName }> = {
  unselected: { icon: 'radiobox-blank', color: 'textMuted', border: 'border' },
  selected: { icon: 'radiobox-marked', color: 'accentText', border: 'accentText' },
  rejected: { icon: 'close', color: 'danger', border: 'danger' },
  correct: { icon: 'check', color: 'success', border: 'success' },
  wrong: { icon: 'close', color: 'textMuted', border: 'border' },
};

interface OptionCardProps {
  text: string;
  detail?: string;
  state: OptionState;
}

/** One option of a concept question. */
export function OptionCard({ text, detail, state }: OptionCardProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color, border } = STATE_STYLES[state];
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors[border] }]}>
      <Icon name={icon} color={color} size={21} />
      <View style={styles.text}>
        <AppText
          variant="bodyMedium"
          aria-label={state === 'correct' ? `Right answer: ${text}` : undefined}
        >
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  text: { flex: 1, gap: SPACING.xs },
});
