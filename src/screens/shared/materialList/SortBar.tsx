import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { AppText } from '../../../component/text/AppText';
import type { IconName } from '../../../component/text/Icon';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../component/theme/tokens';
import type { SortOrder } from '../../../utils/materials/searchMaterials';
import { REFERENCE_WAVELENGTH_NM } from '../../../utils/optics/dispersion';

const SORT_BUTTONS: Record<SortOrder, { label: string; icon: IconName }> = {
  relevance: { label: 'Best match', icon: 'sort-variant' },
  name: { label: 'By name', icon: 'sort-alphabetical-ascending' },
  refractiveIndex: { label: 'By index', icon: 'sort-ascending' },
};

interface SortBarProps {
  sortOrder: SortOrder;
  onCycle(): void;
}

export const SortBar = memo(function SortBar({ sortOrder, onCycle }: SortBarProps): ReactElement {
  const { label, icon } = SORT_BUTTONS[sortOrder];
  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {`Index at ${REFERENCE_WAVELENGTH_NM} nm`}
      </AppText>
      <PillButton
        variant="link"
        icon={icon}
        label={label}
        spokenLabel={`Sort order: ${label}`}
        isRepeatable
        onPress={onCycle}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
});
