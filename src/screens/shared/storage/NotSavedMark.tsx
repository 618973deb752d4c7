import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectUnsavedIds } from '../../../store/persistence/storageStatusSlice';
import type { ListName } from '../../../types/records';

const LABEL = 'Not saved';

interface NotSavedMarkProps {
  collectionName: ListName;
  recordId: string;
}

function useIsUnsaved(collectionName: ListName, recordId: string): boolean {
  return useAppSelector(state => selectUnsavedIds(state, collectionName).includes(recordId));
}

/** Returns the end of the `aria-label` of a row that contains a `NotSavedMark`. */
export function useNotSavedSuffix(collectionName: ListName, recordId: string): string {
  return useIsUnsaved(collectionName, recordId) ? `, ${LABEL}` : '';
}

/** Marks a record whose write failed. Renders nothing for a stored record. */
export function NotSavedMark({ collectionName, recordId }: NotSavedMarkProps): ReactElement | null {
  if (!useIsUnsaved(collectionName, recordId)) {
    return null;
  }
  return (
    <View style={styles.mark}>
      <Icon name="alert-circle" color="danger" size={14} />
      <AppText variant="footnoteStrong" color="danger">
        {LABEL}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
