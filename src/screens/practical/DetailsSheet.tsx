import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../component/controls/Button';
import { MediumButton } from '../../component/controls/MediumButton';
import { TextField } from '../../component/controls/TextField';
import { Sheet, type VisibilityProps } from '../../component/overlays/Sheet';
import type { MeasurementMethod, Practical } from '../../types/practical';
import { nameSchema } from '../../utils/forms/fieldSchemas';
import { getMediumLabel } from '../../utils/materials/media';
import { RESOLUTIONS_DEG } from '../../utils/practical/practicals';
import { MaterialPickerSheet } from '../shared/materialList/MaterialPickerSheet';
import { LabeledChoice } from './LabeledChoice';

const nameFormSchema = object({ name: nameSchema });

const DIRECTION_OPTIONS = [
  { value: 'intoMaterial', label: 'Into the material' },
  { value: 'outOfMaterial', label: 'Out of the material' },
] as const;
const REFERENCE_OPTIONS = [
  { value: 'normal', label: 'From the normal' },
  { value: 'surface', label: 'From the surface' },
] as const;
const RESOLUTION_OPTIONS = RESOLUTIONS_DEG.map(value => ({ value, label: `${value}°` }));

/** Reports each valid name as it is typed. Invalid text restores the initial name. */
function NameField({
  name,
  onChange,
}: {
  name: string;
  onChange(name: string): void;
}): ReactElement {
  const { values, initialValues, errors, setFieldValue } = useFormik({
    initialValues: { name },
    validationSchema: nameFormSchema,
    onSubmit: () => {},
  });
  return (
    <TextField
      label="Name"
      testID="practical-name-input"
      returnKeyType="done"
      value={values.name}
      error={errors.name}
      onChangeText={text => {
        setFieldValue('name', text);
        onChange(nameSchema.isValidSync(text) ? text.trim() : initialValues.name);
      }}
    />
  );
}

interface DetailsSheetProps extends VisibilityProps {
  practical: Practical;
  onChange(changes: Partial<Practical>): void;
}

export function DetailsSheet({
  isVisible,
  practical,
  onChange,
  onClose,
}: DetailsSheetProps): ReactElement {
  const { method } = practical;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeMethod(changes: Partial<MeasurementMethod>): void {
    onChange({ method: { ...method, ...changes } });
  }

  return (
    <>
      <Sheet isVisible={isVisible && !isPickerOpen} title="Name and method" onClose={onClose}>
        <NameField name={practical.name} onChange={name => onChange({ name })} />
        <LabeledChoice
          label="The light goes"
          options={DIRECTION_OPTIONS}
          value={method.direction}
          onChange={direction => changeMethod({ direction })}
        />
        <LabeledChoice
          label="Angles are measured"
          options={REFERENCE_OPTIONS}
          value={method.angleReference}
          onChange={angleReference => changeMethod({ angleReference })}
        />
        <LabeledChoice
          label="Smallest division of the protractor"
          options={RESOLUTION_OPTIONS}
          value={method.resolutionDeg}
          onChange={resolutionDeg => changeMethod({ resolutionDeg })}
        />
        <MediumButton
          label="Other medium"
          mediumName={getMediumLabel(method.otherMedium)}
          category={method.otherMedium.category}
          testID="practical-medium-picker"
          onPress={() => setIsPickerOpen(true)}
        />
        <Button label="Done" onPress={onClose} />
      </Sheet>
      <MaterialPickerSheet
        isVisible={isPickerOpen}
        title="Other medium"
        selectedMaterialId={method.otherMedium.materialId}
        allowsEnteredIndex
        onPick={otherMedium => changeMethod({ otherMedium })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
