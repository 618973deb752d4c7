import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';
import { PillButton } from './PillButton';

interface FilterChipsProps<Value> {
  options: readonly Value[];
  /** Null is "All". */
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isLastSelected = value === options.at(-1);

  // The last chip can be selected in code while it is outside the screen.
  const revealLastChip = useCallback(() => {
    if (isLastSelected) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }, [isLastSelected]);
  useEffect(revealLastChip, [revealLastChip]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealLastChip}
      onContentSizeChange={revealLastChip}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {[null, ...options].map(option => (
        <PillButton
          key={option ?? 'All'}
          label={option ?? 'All'}
          accessibilityHint="Filters the list"
          variant={option === value ? 'selected' : 'neutral'}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { ...READABLE_WIDTH_STYLE, flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
