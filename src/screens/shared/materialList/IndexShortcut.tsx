import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionRow } from '../../../component/controls/ActionRow';
import { Card } from '../../../component/layout/Card';
import { SPACING } from '../../../component/theme/tokens';
import { validateIndex, validateNumberText } from '../../../utils/forms/numberRules';
import { removeIndexLabel } from '../../../utils/materials/searchMatchers';
import { formatIndex } from '../../../utils/text/formatting';
import type { MaterialSearch } from './useMaterialSearch';

interface IndexShortcutProps {
  search: MaterialSearch;
  onOpenEntry(): void;
  onSelect(refractiveIndex: number): void;
}

/** Offers "Enter an index", or the index itself when that is what the user searched for. */
export function IndexShortcut({
  search,
  onOpenEntry,
  onSelect,
}: IndexShortcutProps): ReactElement | null {
  const typedIndex = validateNumberText(removeIndexLabel(search.text), validateIndex);
  if (typedIndex.kind === 'invalid' && search.hasText && search.results.length > 0) {
    return null;
  }
  return (
    <Card padding="rows" style={styles.card}>
      {typedIndex.kind === 'valid' ? (
        <ActionRow
          icon="numeric"
          label={`Use index ${formatIndex(typedIndex.value)}`}
          onPress={() => onSelect(typedIndex.value)}
        />
      ) : (
        <ActionRow icon="numeric" label="Enter an index" onPress={onOpenEntry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, marginTop: SPACING.xs },
});
