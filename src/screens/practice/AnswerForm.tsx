import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { PillButton } from '../../component/controls/PillButton';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Card } from '../../component/layout/Card';
import { Formula } from '../../component/math/Formula';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch } from '../../store/hooks';
import { answerChanged } from '../../store/inputs/practiceRoundsSlice';
import type { CalculatedProblem, PracticeProblem } from '../../types/practice';
import type { Answer, ProblemResponse } from '../../types/practiceRound';
import { getFormula } from '../../utils/formulas/formulas';
import { gradeAnswer } from '../../utils/practice/gradeAnswer';
import { AnswerInput } from './answers/AnswerInput';
import { ScrollTarget } from './AutoScrollPage';
import { DiagnosisList } from './DiagnosisList';
import { useRecordAttempt } from './useRecordAttempt';

function HintCard({ problem }: { problem: CalculatedProblem }): ReactElement {
  useAnnouncement(problem.hint);
  return (
    <Card>
      <AppText>{problem.hint}</AppText>
      <View style={styles.equation}>
        <Formula notation={getFormula(problem.inputs.formulaId).equation} />
      </View>
    </Card>
  );
}

interface AnswerFormProps {
  problem: PracticeProblem;
  response: ProblemResponse;
}

export function AnswerForm({ problem, response }: AnswerFormProps): ReactElement {
  const { answer, isChecked, attemptCount } = response;
  const dispatch = useAppDispatch();
  const recordAttempt = useRecordAttempt(problem);
  const [error, setError] = useState<string>();
  const [isHintShown, setIsHintShown] = useState(false);
  const checkedResult = isChecked ? gradeAnswer(problem, answer) : null;
  const hasHint = problem.kind !== 'concept';

  function handleChange(changes: Answer): void {
    setError(undefined);
    dispatch(answerChanged(changes));
  }

  function handleSubmit(): void {
    const result = gradeAnswer(problem, answer);
    if (result.kind === 'invalid') {
      setError(result.message);
      return;
    }
    // The keyboard would cover the feedback.
    Keyboard.dismiss();
    recordAttempt(result.kind);
  }

  return (
    <>
      <AnswerInput
        problem={problem}
        answer={answer}
        error={error}
        isRejected={checkedResult?.kind === 'wrong'}
        onChange={handleChange}
        onSubmit={handleSubmit}
      />
      <Button label="Check answer" onPress={handleSubmit} />
      {checkedResult?.kind === 'wrong' && (
        <ScrollTarget key={attemptCount}>
          <DiagnosisList diagnoses={checkedResult.diagnoses} />
        </ScrollTarget>
      )}
      <View style={styles.helpButtons}>
        {hasHint && (
          <PillButton
            variant="link"
            icon="lightbulb-on-outline"
            label={isHintShown ? 'Hide hint' : 'Show hint'}
            onPress={() => setIsHintShown(!isHintShown)}
          />
        )}
        <PillButton
          variant="link"
          icon="eye-outline"
          label="Show solution"
          onPress={() => recordAttempt('revealed')}
        />
      </View>
      {hasHint && isHintShown && (
        <ScrollTarget>
          <HintCard problem={problem} />
        </ScrollTarget>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  helpButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  equation: { alignItems: 'center', paddingVertical: SPACING.xs },
});
