import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../component/controls/Touchable';
import { CategoryChip } from '../../../component/materials/CategoryChip';
import { MaterialThumbnail } from '../../../component/materials/MaterialThumbnail';
import { AppText } from '../../../component/text/AppText';
import { Icon, type IconName } from '../../../component/text/Icon';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { SPACING } from '../../../component/theme/tokens';
import type { Material } from '../../../types/material';
import { hasInfraredIndex } from '../../../utils/materials/materialGroups';
import { formatIndex } from '../../../utils/text/formatting';
import { NotSavedMark, useNotSavedSuffix } from '../storage/NotSavedMark';

/** What a list of materials does with its rows. */
export interface MaterialSelection {
  selectedMaterialId?: string | null;
  /** Returns why `material` cannot be picked here, or null when it can. */
  getUnavailableReason?(material: Material): string | null;
  onSelect(material: Material): void;
}

interface MaterialRowProps {
  material: Material;
  /** In `browse` mode a row opens the material, and in `pick` mode it selects the material. */
  mode: 'browse' | 'pick';
  isSelected: boolean;
  unavailableReason: string | null;
  /** Moves the index under the name. */
  hasLargeText: boolean;
  onSelect(material: Material): void;
}

function getTrailingIcon({ mode, isSelected, unavailableReason }: MaterialRowProps): IconName {
  if (mode === 'browse') {
    return 'chevron-right';
  }
  if (unavailableReason !== null) {
    return 'cancel';
  }
  return isSelected ? 'check-circle' : 'circle-outline';
}

export const MaterialRow = memo(function MaterialRow(props: MaterialRowProps): ReactElement {
  const { material, isSelected, unavailableReason, hasLargeText, onSelect } = props;
  const { id, name, category, nD } = material;
  const styles = useStyles();
  const isInfrared = hasInfraredIndex(material);
  const indexText = formatIndex(nD);
  const notSavedSuffix = useNotSavedSuffix('customMaterials', id);
  const label = `${name}, ${category}, ${isInfrared ? 'infrared index' : 'index'} ${indexText}${notSavedSuffix}`;
  const rowProps = { testID: `material-row-${id}`, style: styles.row };

  const indexValue = <AppText variant="number">{indexText}</AppText>;
  const index = isInfrared ? (
    <View style={!hasLargeText && styles.infraredIndex}>
      {indexValue}
      <AppText variant="caption" color="textMuted">
        infrared
      </AppText>
    </View>
  ) : (
    indexValue
  );
  const content = (
    <>
      <MaterialThumbnail category={category} refractiveIndex={nD} />
      <View style={styles.identity}>
        <AppText variant="bodyStrong">{name}</AppText>
        <CategoryChip category={category} />
        <NotSavedMark collectionName="customMaterials" recordId={id} />
        {unavailableReason !== null && (
          <AppText variant="footnote" color="textMuted">
            {unavailableReason}
          </AppText>
        )}
        {hasLargeText && index}
      </View>
      {!hasLargeText && index}
      <Icon
        name={getTrailingIcon(props)}
        size={20}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
    </>
  );

  // A disabled `Touchable` would fade the reason below a readable contrast.
  return unavailableReason === null ? (
    <Touchable
      {...rowProps}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(material)}
    >
      {content}
    </Touchable>
  ) : (
    <View
      {...rowProps}
      accessible
      role="button"
      aria-disabled
      aria-label={`${label}. ${unavailableReason}`}
    >
      {content}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  identity: { flex: 1, alignItems: 'flex-start', gap: 2 },
  infraredIndex: { alignItems: 'flex-end' },
}));
