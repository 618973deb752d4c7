import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DECIMAL_INPUT_PROPS } from '../../component/controls/AppTextInput';
import { Button } from '../../component/controls/Button';
import { PillButton } from '../../component/controls/PillButton';
import { TextField } from '../../component/controls/TextField';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Card } from '../../component/layout/Card';
import { Formula } from '../../component/math/Formula';
import { AppText } from '../../component/text/AppText';
import { Notice } from '../../component/text/Notice';
import { SPACING } from '../../component/theme/tokens';
import type { PracticeProblem, RoundEntry } from '../../types/practice';
import { validateNumberText } from '../../utils/forms/numberRules';
import { FORMULAS } from '../../utils/formulas/formulas';
import { diagnoseAnswer } from '../../utils/practice/gradeAnswer';
import { speakUnit } from '../../utils/text/speech';
import type { EntryActions } from './useEntryActions';

function HintCard({ problem }: { problem: PracticeProblem }): ReactElement {
  useAnnouncement(problem.hint);
  return (
    <Card>
      <AppText>{problem.hint}</AppText>
      <View style={styles.equation}>
        <Formula notation={FORMULAS[problem.inputs.formulaId].equation} />
      </View>
    </Card>
  );
}

interface AnswerFormProps {
  entry: RoundEntry;
  actions: EntryActions;
  /** Called when a diagnosis or a hint is laid out, which may be below the visible area. */
  onAdviceLayout(): void;
}

export function AnswerForm({ entry, actions, onAdviceLayout }: AnswerFormProps): ReactElement {
  const { problem, answerText, lastWrongAnswer } = entry;
  const { unit } = problem.unknown;
  const [error, setError] = useState<string>();
  const [isHintShown, setIsHintShown] = useState(false);
  const validation = validateNumberText(answerText, () => null, unit);
  // A diagnosis is shown for as long as the field holds the answer that it explains.
  const diagnosis =
    validation.kind === 'valid' && validation.value === lastWrongAnswer
      ? diagnoseAnswer(problem, lastWrongAnswer)
      : null;
  useAnnouncement(diagnosis && `${diagnosis.title}. ${diagnosis.message}`);

  function handleChangeText(text: string): void {
    setError(undefined);
    actions.changeAnswerText(text);
  }

  function handleSubmit(): void {
    if (validation.kind === 'invalid') {
      setError(validation.message);
      return;
    }
    // The keyboard would cover the verdict.
    Keyboard.dismiss();
    actions.submitAnswer(validation.value);
  }

  return (
    <>
      <TextField
        {...DECIMAL_INPUT_PROPS}
        label="Your answer"
        aria-label={unit === '' ? 'Your answer' : `Your answer, in ${speakUnit(unit)}`}
        testID="practice-answer"
        value={answerText}
        error={error}
        accessory={
          <AppText color="textMuted" aria-hidden style={styles.unit}>
            {unit === '°' ? 'degrees' : unit}
          </AppText>
        }
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Check answer" onPress={handleSubmit} />
      {diagnosis !== null && (
        <View onLayout={onAdviceLayout}>
          <Notice tone="warning" title={diagnosis.title} message={diagnosis.message} />
        </View>
      )}
      <View style={styles.aids}>
        <PillButton
          variant="link"
          icon="lightbulb-on-outline"
          label={isHintShown ? 'Hide hint' : 'Show hint'}
          onPress={() => setIsHintShown(!isHintShown)}
        />
        <PillButton
          variant="link"
          icon="eye-outline"
          label="Show solution"
          onPress={actions.revealSolution}
        />
      </View>
      {isHintShown && (
        <View onLayout={onAdviceLayout}>
          <HintCard problem={problem} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
  aids: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  equation: { alignItems: 'center', paddingVertical: SPACING.xs },
});
