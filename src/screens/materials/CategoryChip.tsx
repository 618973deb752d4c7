import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../component/text/AppText';
import { useTheme } from '../../component/theme/ThemeProvider';
import { RADII, SPACING } from '../../component/theme/tokens';
import type { MaterialCategory } from '../../types/material';
import { getChipColors } from './chipColors';

interface CategoryChipProps {
  category: MaterialCategory;
}

export const CategoryChip = memo(function CategoryChip({
  category,
}: CategoryChipProps): ReactElement {
  const { text, background } = getChipColors(category, useTheme());
  return (
    <AppText variant="caption" style={[styles.chip, { color: text, backgroundColor: background }]}>
      {category}
    </AppText>
  );
});

const styles = StyleSheet.create({
  chip: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
});
