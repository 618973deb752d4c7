import { useFormik, type FormikProps } from 'formik';
import { useState } from 'react';
import isEqual from 'react-fast-compare';
import { useAppSelector } from '../../store/hooks';
import {
  customMaterialSaved,
  selectCustomMaterials,
} from '../../store/records/customMaterialsSlice';
import {
  createMaterialFormValues,
  materialFormSchema,
  parseMaterialForm,
  type MaterialFormValues,
} from '../../utils/materials/materialForm';
import { MAX_CUSTOM_MATERIAL_COUNT } from '../../utils/records/recordLimits';
import { useDependencies } from '../shared/DependenciesContext';
import { useFormSave, type FormSave } from '../shared/storage/useFormSave';

interface MaterialEditor extends Pick<FormSave, 'discardChanges'> {
  form: FormikProps<MaterialFormValues>;
  hasUnsavedEdits: boolean;
  /** Another material would exceed MAX_CUSTOM_MATERIAL_COUNT. */
  isAtLimit: boolean;
  isStored: boolean;
}

/** `editedMaterialId` is null for a new material. */
export function useMaterialEditor(editedMaterialId: string | null): MaterialEditor {
  const { generateId, getCurrentDate } = useDependencies();
  const { saveChange, discardChanges } = useFormSave();
  const customMaterials = useAppSelector(selectCustomMaterials);
  // Every save uses one ID, so that neither a retry nor a double tap creates a duplicate.
  const [id] = useState(() => editedMaterialId ?? generateId());
  const material = customMaterials.find(candidate => candidate.id === id);
  const [savedValues, setSavedValues] = useState(() => createMaterialFormValues(material));
  const [isStored, setIsStored] = useState(false);

  async function saveMaterial(values: MaterialFormValues): Promise<void> {
    const timestamp = getCurrentDate().toISOString();
    const action = customMaterialSaved({
      ...parseMaterialForm(values),
      id,
      category: 'Custom',
      createdAt: material?.createdAt ?? timestamp,
      updatedAt: timestamp,
    });
    setIsStored(false);
    const isSaved = await saveChange(action, 'Material saved');
    // After a failure, leaving keeps a new material as "Not saved", but asks to discard an edit.
    if (isSaved || editedMaterialId === null) {
      setSavedValues(values);
    }
    setIsStored(isSaved);
  }

  const form = useFormik({
    initialValues: savedValues,
    validationSchema: materialFormSchema,
    onSubmit: saveMaterial,
  });
  return {
    form,
    hasUnsavedEdits: !isEqual(form.values, savedValues),
    isAtLimit: material === undefined && customMaterials.length >= MAX_CUSTOM_MATERIAL_COUNT,
    isStored,
    discardChanges,
  };
}
