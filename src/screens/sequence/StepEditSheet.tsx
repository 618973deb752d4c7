import type { ReactElement } from 'react';
import { useFormik } from 'formik';
import { object, string } from 'yup';
import { TextField } from '../../component/controls/TextField';
import type { VisibilityProps } from '../../component/overlays/Sheet';
import { CharacterCounter } from '../../component/text/CharacterCounter';
import { stepEdited } from '../../store/records/sequencesSlice';
import type { SequenceStep } from '../../types/records';
import { MAX_CAPTION_LENGTH } from '../../utils/records/recordLimits';
import { isValidCaption, normalizeCaption } from '../../utils/records/sequences';
import { getSetupAnswerMode, setSetupAnswerMode } from '../../utils/records/setupState';
import { AnswerModeControl } from '../shared/simulation/AnswerModeControl';
import { FormSheet } from '../shared/storage/FormSheet';
import { useFormSave } from '../shared/storage/useFormSave';

const validationSchema = object({
  caption: string().test('length', `Use ${MAX_CAPTION_LENGTH} characters or fewer`, (text = '') =>
    isValidCaption(normalizeCaption(text)),
  ),
});

interface StepEditSheetProps extends VisibilityProps {
  sequenceId: string;
  step: SequenceStep;
}

export function StepEditSheet({
  isVisible,
  sequenceId,
  step,
  onClose,
}: StepEditSheetProps): ReactElement {
  const formSave = useFormSave();
  const form = useFormik({
    initialValues: { caption: step.caption, answerMode: getSetupAnswerMode(step.setup) },
    enableReinitialize: true,
    validationSchema,
    async onSubmit({ caption, answerMode }) {
      const editedStep = {
        ...step,
        caption: normalizeCaption(caption),
        setup: setSetupAnswerMode(step.setup, answerMode),
      };
      if (
        await formSave.saveChange(stepEdited({ id: sequenceId, step: editedStep }), 'Step saved')
      ) {
        onClose();
      }
    },
  });

  return (
    <FormSheet
      isVisible={isVisible}
      title="Caption and answers"
      formSave={formSave}
      onSubmit={form.submitForm}
      onReset={form.resetForm}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Caption, optional"
        placeholder="A question or a point for the class"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        testID="step-caption-input"
        value={form.values.caption}
        error={form.errors.caption}
        accessory={
          <CharacterCounter
            text={normalizeCaption(form.values.caption)}
            maxLength={MAX_CAPTION_LENGTH}
          />
        }
        onChangeText={form.handleChange('caption')}
      />
      <AnswerModeControl
        value={form.values.answerMode}
        onChange={answerMode => form.setFieldValue('answerMode', answerMode)}
      />
    </FormSheet>
  );
}
