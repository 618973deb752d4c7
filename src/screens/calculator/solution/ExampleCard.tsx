import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { exampleLoaded } from '../../../store/inputs/calculatorSlice';
import type { FormulaId } from '../../../types/calculator';
import type { SceneDrawing } from '../../../types/lessonFigure';
import { createExampleInputs } from '../../../utils/formulas/form/formValues';
import { getFormula } from '../../../utils/formulas/formulas';
import { solveFormula } from '../../../utils/formulas/solveFormula';
import { filterAnswers } from '../../../utils/scene/answers';
import { CardFigure } from './CardFigure';

function hideResults(diagram: SceneDrawing): SceneDrawing {
  return {
    ...diagram,
    description: 'A diagram of the example.',
    buildScene: viewport => filterAnswers(diagram.buildScene(viewport), 'rays'),
  };
}

/** The selected formula's example problem, which one tap loads. */
export const ExampleCard = memo(function ExampleCard({
  formulaId,
}: {
  formulaId: FormulaId;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort, isNarrow } = useWindowLayout();
  const inputs = createExampleInputs(formulaId);
  const diagram = isShort || isNarrow ? undefined : solveFormula(inputs)?.diagram;
  return (
    <Card padding="none">
      {diagram !== undefined && <CardFigure diagram={hideResults(diagram)} />}
      <View style={styles.content}>
        <AppText style={styles.question}>{getFormula(formulaId).example.question}</AppText>
        <Button
          label="Try this example"
          variant="secondary"
          onPress={() => dispatch(exampleLoaded())}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
  question: { textAlign: 'center' },
});
