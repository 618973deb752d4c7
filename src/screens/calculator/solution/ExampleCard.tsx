import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneThumbnail } from '../../../component/canvas/SceneThumbnail';
import { Button } from '../../../component/controls/Button';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { exampleLoaded } from '../../../store/inputs/calculatorSlice';
import type { FormulaId } from '../../../types/calculator';
import { createExampleInputs } from '../../../utils/formulas/form/formValues';
import { getFormula } from '../../../utils/formulas/formulas';
import { solveFormula } from '../../../utils/formulas/solveFormula';

const PICTURE_HEIGHTS = { phone: 104, tablet: 320 };

/** The selected formula's example problem, which one tap loads. */
export const ExampleCard = memo(function ExampleCard({
  formulaId,
}: {
  formulaId: FormulaId;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { isTablet, isShort, isNarrow } = useWindowLayout();
  const inputs = createExampleInputs(formulaId);
  const diagram = isShort || isNarrow ? undefined : solveFormula(inputs)?.diagram;
  return (
    <Card padding="none">
      {diagram !== undefined && (
        <SceneThumbnail
          buildScene={diagram.buildScene}
          height={PICTURE_HEIGHTS[isTablet ? 'tablet' : 'phone']}
          isRounded={false}
        />
      )}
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
