import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

interface EmptyStateProps {
  drawing: ReactNode;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** Centered in the space that its parent has left. In a short window it is a row. */
export function EmptyState({
  drawing,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.container, isShort && styles.row]}>
      {drawing}
      <View style={styles.text}>
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
        <Button label={actionLabel} variant="secondary" onPress={onAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, alignItems: 'center', gap: SPACING.lg },
  message: { maxWidth: 280, textAlign: 'center' },
});
