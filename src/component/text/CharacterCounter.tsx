import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface CharacterCounterProps {
  length: number;
  maxLength: number;
}

/** The accessory of a text field with a limit. */
export function CharacterCounter({ length, maxLength }: CharacterCounterProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? 'danger' : 'textMuted'}
      aria-label={`${length} of ${maxLength} characters`}
      style={styles.counter}
    >
      {length}/{maxLength}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: SPACING.md },
});
