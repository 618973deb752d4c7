import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../utils/math/colors';
import { preventUnitBreaks } from '../../utils/text/text';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type NoticeTone = 'info' | 'warning' | 'danger' | 'success';

const TONES: Record<NoticeTone, { icon: IconName; color: ColorName; background: ColorName }> = {
  info: { icon: 'information-outline', color: 'textMuted', background: 'surface' },
  warning: { icon: 'alert-outline', color: 'accentText', background: 'accentSurface' },
  danger: { icon: 'alert-circle', color: 'danger', background: 'dangerSurface' },
  success: { icon: 'check-circle', color: 'success', background: 'successSurface' },
};

interface NoticeProps {
  tone: NoticeTone;
  title?: string;
  message: string;
}

export function Notice({ tone, title, message }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color, background } = TONES[tone];
  const toneStyle = {
    backgroundColor: colors[background],
    borderColor: applyOpacity(colors[color], 0.35),
  };
  return (
    <View accessible role={tone === 'danger' ? 'alert' : 'note'} style={[styles.notice, toneStyle]}>
      <Icon name={icon} color={color} size={21} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={tone === 'info' ? 'text' : color}>
            {title}
          </AppText>
        )}
        <AppText variant={title === undefined ? 'footnote' : 'body'}>
          {preventUnitBreaks(message)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  text: { flex: 1, justifyContent: 'center' },
});
