import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../component/controls/PillButton';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Card } from '../../component/layout/Card';
import { Formula } from '../../component/math/Formula';
import { AppText } from '../../component/text/AppText';
import { ErrorText } from '../../component/text/ErrorText';
import { SPACED_ROW_STYLE, SPACING } from '../../component/theme/tokens';
import type { CalculatedProblem, PracticeProblem } from '../../types/practice';
import type { ProblemResponse } from '../../types/practiceRound';
import { getFormula } from '../../utils/formulas/formulas';
import { gradeAnswer } from '../../utils/practice/gradeAnswer';
import { DrawingInput } from './answers/DrawingInput';
import { NumberAnswer } from './answers/NumberAnswer';
import { OptionList } from './answers/OptionList';
import { ScrollTarget } from './AutoScrollPage';
import { DiagnosisList } from './DiagnosisList';
import type { AnswerFormState } from './useAnswerForm';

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
  form: AnswerFormState;
}

export function AnswerForm({ problem, response, form }: AnswerFormProps): ReactElement {
  const { answer, isChecked, attemptCount } = response;
  const { error, changeAnswer, checkAnswer, revealSolution } = form;
  const [isHintShown, setIsHintShown] = useState(false);
  const checkedResult = isChecked ? gradeAnswer(problem, answer) : null;
  const hasHint = problem.kind !== 'concept';

  return (
    <>
      {problem.kind === 'numeric' && (
        <NumberAnswer
          unit={problem.unknown.unit}
          text={answer.text ?? ''}
          error={error}
          onChangeText={text => changeAnswer({ text })}
          onSubmit={checkAnswer}
        />
      )}
      {problem.kind === 'concept' && (
        <OptionList
          options={problem.options}
          selectedIndex={answer.optionIndex}
          isRejected={checkedResult?.kind === 'wrong'}
          onSelect={optionIndex => changeAnswer({ optionIndex })}
        />
      )}
      {(problem.kind === 'ray' || problem.kind === 'image') && (
        <DrawingInput problem={problem} answer={answer} onChange={changeAnswer} />
      )}
      {problem.kind !== 'numeric' && error !== undefined && (
        <ScrollTarget>
          <ErrorText message={error} />
        </ScrollTarget>
      )}
      {checkedResult?.kind === 'wrong' && (
        <ScrollTarget key={attemptCount}>
          <DiagnosisList diagnoses={checkedResult.diagnoses} />
        </ScrollTarget>
      )}
      <View style={SPACED_ROW_STYLE}>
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
          onPress={revealSolution}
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
  equation: { alignItems: 'center', paddingVertical: SPACING.xs },
});
