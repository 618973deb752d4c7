import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MaterialCategory } from '../../types/material';
import { AppText } from '../text/AppText';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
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
