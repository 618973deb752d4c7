import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { LINE_HEIGHT_EM, type Face, type Span } from '../../utils/text/notation/typesetNotation';
import { SERIF_ITALIC_STYLE } from '../theme/italicStyle';
import { FONTS } from '../theme/tokens';

export interface MathStyle {
  /** Includes the user's font scale, so that rules and radicals scale exactly with the text. */
  fontSize: number;
  color: string;
  resultColor: string;
}

const FACE_STYLES: Record<Face, TextStyle> = {
  upright: { fontFamily: FONTS.serif },
  italic: SERIF_ITALIC_STYLE,
  result: { fontFamily: FONTS.serifSemiBold },
  fallback: { fontFamily: FONTS.regular },
};

const POSITIONS = {
  text: { scale: 1, offsetEm: 0 },
  subscript: { scale: 0.72, offsetEm: 0.28 },
  superscript: { scale: 0.72, offsetEm: -0.28 },
};

interface MathTextProps {
  spans: readonly Span[];
  position?: keyof typeof POSITIONS;
  mathStyle: MathStyle;
}

export function MathText({ spans, position = 'text', mathStyle }: MathTextProps): ReactElement {
  const { color, resultColor } = mathStyle;
  const { scale, offsetEm } = POSITIONS[position];
  const fontSize = mathStyle.fontSize * scale;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  const top = mathStyle.fontSize * offsetEm;
  return (
    <Text allowFontScaling={false} style={[styles.text, { color, fontSize, lineHeight, top }]}>
      {spans.map(({ text, face }, index) =>
        face === 'upright' ? (
          text
        ) : (
          <Text
            key={index}
            style={[FACE_STYLES[face], { color: face === 'result' ? resultColor : color }]}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { ...FACE_STYLES.upright, flexShrink: 1, includeFontPadding: false },
});
