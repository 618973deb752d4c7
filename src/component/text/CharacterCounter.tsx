import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countCodePoints } from '../../utils/text/text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

/** The accessory of a text field with a limit. */
export function CharacterCounter({ text, maxLength }: CharacterCounterProps): ReactElement {
  const length = countCodePoints(text.trim());
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? 'danger' : 'textMuted'}
      aria-label={`${length} of ${maxLength} characters`}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.counter}
    >
      {length}/{maxLength}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: SPACING.md },
});
