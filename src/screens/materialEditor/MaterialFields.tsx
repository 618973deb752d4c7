import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { FormikProps } from 'formik';
import { CategoryChip } from '../../component/materials/CategoryChip';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import { CharacterCounter } from '../../component/text/CharacterCounter';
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
  getDefaultCauchyB,
  REFERENCE_WAVELENGTH_NM,
} from '../../utils/optics/dispersion';
import { MaterialField } from './MaterialField';

const INDEX_HINT = `From ${INDEX_RANGE.min} to ${INDEX_RANGE.max}, for yellow light of ${REFERENCE_WAVELENGTH_NM} nm.`;
const CAUCHY_B_HINT = `How far the colours spread, from ${CAUCHY_B_RANGE.min} to ${CAUCHY_B_RANGE.max}.`;

export function MaterialFields({ form }: { form: FormikProps<MaterialFormValues> }): ReactElement {
  const { values } = form;
  const indexInputRef = useRef<TextInput>(null);
  const typedIndex = validateNumberText(values.nD, validateIndex);
  const defaultCauchyB =
    typedIndex.kind === 'valid' ? getDefaultCauchyB(typedIndex.value) : DEFAULT_CAUCHY_B;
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
        accessory={<CharacterCounter text={values.name} maxLength={MAX_NAME_LENGTH} />}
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
        hint={`${CAUCHY_B_HINT} Leave it blank for ${defaultCauchyB}.`}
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
        accessory={
          <CharacterCounter text={values.description} maxLength={MAX_DESCRIPTION_LENGTH} />
        }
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
    paddingHorizontal: SPACING.md,
  },
});
