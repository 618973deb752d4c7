import { useEffect, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { PillButton } from '../../component/controls/PillButton';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';
import { AppText } from '../../component/text/AppText';
import { Notice } from '../../component/text/Notice';
import { MAX_CUSTOM_MATERIAL_COUNT } from '../../utils/records/recordLimits';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { useLeaveConfirmation } from '../shared/useLeaveConfirmation';
import { MaterialFields } from './MaterialFields';
import { useMaterialEditor } from './useMaterialEditor';

export function MaterialEditorScreen({
  navigation,
  route,
}: RootScreenProps<'MaterialEditor'>): ReactElement {
  const { materialId } = route.params;
  const { form, hasUnsavedEdits, isAtLimit, isStored, discardChanges } =
    useMaterialEditor(materialId);
  const leaveConfirmation = useLeaveConfirmation(hasUnsavedEdits);
  // In an effect, because the leave confirmation stays active until the render after the save.
  useEffect(() => {
    if (isStored && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isStored, navigation]);

  function discardAndLeave(): void {
    discardChanges();
    leaveConfirmation.onConfirm();
  }

  return (
    <Screen
      title={materialId === null ? 'Add material' : 'Edit material'}
      hasReadableWidth
      actions={!isAtLimit && <PillButton label="Save" onPress={form.submitForm} />}
      onBack={navigation.goBack}
    >
      {isAtLimit ? (
        <ScrollPage>
          <Notice
            tone="warning"
            title="Your library is full"
            message={`You can keep up to ${MAX_CUSTOM_MATERIAL_COUNT} custom materials. Delete one to add another.`}
          />
          <Button label="Back to materials" variant="secondary" onPress={navigation.goBack} />
        </ScrollPage>
      ) : (
        <ScrollPage>
          <MaterialFields form={form} />
          <Button label="Save material" onPress={form.submitForm} />
          {/* On a small screen, the field with the error can be out of view. */}
          {form.submitCount > 0 && !form.isValid && (
            <AppText variant="footnote" color="danger">
              Correct the marked fields to save.
            </AppText>
          )}
        </ScrollPage>
      )}
      <ConfirmSheet
        {...leaveConfirmation}
        title="Discard your changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardAndLeave}
      />
    </Screen>
  );
}
