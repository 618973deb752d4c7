import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

interface EmptyStateProps {
  drawing: ReactNode;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function EmptyState({
  drawing,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {drawing}
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      <Button label={actionLabel} variant="secondary" onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  message: { maxWidth: 280, textAlign: 'center' },
});
