// Like the canvas's labels, this text has a fixed size, so the canvas keeps its own.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SceneTone } from '../../types/scene';
import { AppText } from '../text/AppText';
import { CANVAS_COLORS } from '../theme/colors';
import { FONTS } from '../theme/tokens';

const TEXT_PROPS = { variant: 'numberLarge', allowFontScaling: false, numberOfLines: 1 } as const;

export const PresentationLabel = memo(function PresentationLabel({
  text,
}: {
  text: string;
}): ReactElement {
  return (
    <AppText {...TEXT_PROPS} color="textMuted" style={styles.label}>
      {text}
    </AppText>
  );
});

interface PresentationNumberProps {
  text: string;
  tone: SceneTone;
}

export function PresentationNumber({ text, tone }: PresentationNumberProps): ReactElement {
  return (
    <AppText {...TEXT_PROPS} style={tone !== 'neutral' && { color: CANVAS_COLORS[tone] }}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, fontFamily: FONTS.medium },
});
