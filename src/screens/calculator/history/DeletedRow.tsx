import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { AppText } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { SPACING } from '../../../component/theme/tokens';

/** Replaces the row of the calculation that was deleted last. */
export function DeletedRow({ onUndo }: { onUndo(): void }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="trash-can-outline" color="textMuted" size={20} />
      <AppText color="textMuted" style={styles.label}>
        Deleted
      </AppText>
      <PillButton icon="undo" label="Undo" onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
