import type { FormikProps } from 'formik';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { CategoryChip } from '../../component/materials/CategoryChip';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { MAX_NAME_LENGTH } from '../../utils/forms/fieldSchemas';
import { INDEX_RANGE, validateIndex, validateNumberText } from '../../utils/forms/numberRules';
import {
  CAUCHY_B_RANGE,
  MAX_DESCRIPTION_LENGTH,
  type MaterialFormValues,
} from '../../utils/materials/materialForm';
import {
  DEFAULT_CAUCHY_B,
  GAS_INDEX_LIMIT,
  REFERENCE_WAVELENGTH_NM,
} from '../../utils/optics/dispersion';
import { countCodePoints } from '../../utils/text/text';
import { MaterialField } from './MaterialField';

const INDEX_HINT = `From ${INDEX_RANGE.min} to ${INDEX_RANGE.max}, for yellow light of ${REFERENCE_WAVELENGTH_NM} nm.`;
const CAUCHY_B_HINT = `How far the colours spread, from ${CAUCHY_B_RANGE.min} to ${CAUCHY_B_RANGE.max}. Leave it blank for ${DEFAULT_CAUCHY_B}, as in ordinary glass, or for 0 if the index is below ${GAS_INDEX_LIMIT}.`;

function formatCharacterCount(text: string, maxLength: number): string {
  return `${countCodePoints(text.trim())} of ${maxLength} characters`;
}

export function MaterialFields({ form }: { form: FormikProps<MaterialFormValues> }): ReactElement {
  const { values } = form;
  const indexInputRef = useRef<TextInput>(null);
  const typedIndex = validateNumberText(values.nD, validateIndex);
  const thumbnail = typedIndex.kind === 'valid' && (
    <View style={styles.thumbnail}>
      <MaterialThumbnail category="Custom" refractiveIndex={typedIndex.value} />
    </View>
  );

  return (
    <>
      <MaterialField
        form={form}
        name="name"
        label="Name"
        hint={formatCharacterCount(values.name, MAX_NAME_LENGTH)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => indexInputRef.current?.focus()}
        testID="material-name-input"
      />
      <MaterialField
        isNumeric
        ref={indexInputRef}
        form={form}
        name="nD"
        label="Refractive index"
        hint={INDEX_HINT}
        accessory={thumbnail}
        testID="material-index-input"
      />
      <MaterialField
        isNumeric
        form={form}
        name="cauchyB"
        label="Dispersion (B), optional"
        hint={CAUCHY_B_HINT}
        accessory={
          <AppText color="textMuted" style={styles.unit}>
            µm²
          </AppText>
        }
        testID="material-dispersion-input"
      />
      <MaterialField
        form={form}
        name="description"
        label="Description, optional"
        hint={formatCharacterCount(values.description, MAX_DESCRIPTION_LENGTH)}
        multiline
        testID="material-description-input"
      />
      <View accessible aria-label="Category: Custom" style={styles.category}>
        <AppText color="textMuted">Category</AppText>
        <CategoryChip category="Custom" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: SPACING.sm },
  unit: { paddingHorizontal: SPACING.md },
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
});
