import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Touchable } from '../../../component/controls/Touchable';
import { MaterialThumbnail } from '../../../component/materials/MaterialThumbnail';
import { AppText } from '../../../component/text/AppText';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectCommonMaterials } from '../../../store/materialSelectors';
import type { MaterialSelection } from './MaterialRow';

/** One tile for each of the media that most exercises use. */
export function CommonMaterials({
  selectedMaterialId,
  getUnavailableReason,
  onSelect,
}: MaterialSelection): ReactElement {
  const styles = useStyles();
  const materials = useAppSelector(selectCommonMaterials);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {materials
        .filter(material => !getUnavailableReason?.(material))
        .map(material => {
          const isSelected = material.id === selectedMaterialId;
          return (
            <Touchable
              key={material.id}
              aria-label={material.name}
              aria-selected={isSelected}
              onPress={() => onSelect(material)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <MaterialThumbnail category={material.category} refractiveIndex={material.nD} />
              <AppText
                variant="caption"
                color={isSelected ? 'accentText' : 'text'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {material.name}
              </AppText>
            </Touchable>
          );
        })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
