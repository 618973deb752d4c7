import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { SPACED_ROW_STYLE } from '../../../component/theme/tokens';
import { CALCULATION_TOPICS } from '../../../utils/practice/topics/calculationTopics';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useDeferredCalculatorValues } from '../CalculatorProvider';

/** Leads from a solved problem to its Paper view, and to the Practice topic of its formula. */
export function SolutionLinks(): ReactElement | null {
  const navigation = useAppNavigation();
  const { form, solution } = useDeferredCalculatorValues();
  if (solution === null) {
    return null;
  }
  const topic = CALCULATION_TOPICS.find(({ id }) => id === form.formulaId);
  return (
    <View style={SPACED_ROW_STYLE}>
      {solution.diagram !== undefined && (
        <PillButton
          variant="link"
          icon="file-outline"
          label="Paper view"
          onPress={() => navigation.navigate('PaperView', { calculatorForm: form })}
        />
      )}
      {topic !== undefined && (
        <PillButton
          variant="link"
          icon="pencil-outline"
          label={`Practise: ${topic.name}`}
          onPress={() => navigation.navigate('PracticeRound', { topicId: topic.id })}
        />
      )}
    </View>
  );
}
