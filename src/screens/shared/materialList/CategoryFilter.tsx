import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { SPACING } from '../../../component/theme/tokens';
import type { MaterialCategory } from '../../../types/material';
import { MATERIAL_CATEGORIES } from '../../../utils/materials/materialGroups';

interface CategoryFilterProps {
  /** Null is "All". */
  selectedCategory: MaterialCategory | null;
  onChange(category: MaterialCategory | null): void;
}

export const CategoryFilter = memo(function CategoryFilter({
  selectedCategory,
  onChange,
}: CategoryFilterProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  // Adding a material selects this last chip, which can be outside the screen.
  const revealCustomChip = useCallback(() => {
    if (selectedCategory === 'Custom') {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }, [selectedCategory]);
  useEffect(revealCustomChip, [revealCustomChip]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealCustomChip}
      onContentSizeChange={revealCustomChip}
      contentContainerStyle={styles.content}
    >
      {[null, ...MATERIAL_CATEGORIES].map(category => (
        <PillButton
          key={category ?? 'All'}
          label={category ?? 'All'}
          variant={category === selectedCategory ? 'selected' : 'neutral'}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
