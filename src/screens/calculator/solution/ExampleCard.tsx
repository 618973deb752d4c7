import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { convertToDrawing } from '../../../utils/simulations/registry/figures';
import { createExampleInputs, createFormValues } from '../../../utils/formulas/form/formValues';
import { FORMULAS } from '../../../utils/formulas/formulas';
import { solveFormula } from '../../../utils/formulas/solveFormula';
import { useCalculatorControls } from '../CalculatorProvider';
import { SceneThumbnail } from '../../../component/canvas/SceneThumbnail';

const PICTURE_HEIGHTS = { phone: 104, tablet: 320 };

/** The selected formula's example problem, which one tap loads. */
export const ExampleCard = memo(function ExampleCard(): ReactElement {
  const { setting, updateForm } = useCalculatorControls();
  const { isTablet, isShort, isNarrow } = useWindowLayout();
  const inputs = createExampleInputs(setting.formulaId);
  const diagram = isShort || isNarrow ? undefined : solveFormula(inputs)?.diagram;
  return (
    <Card padding="none">
      {diagram !== undefined && (
        <SceneThumbnail
          buildScene={convertToDrawing(diagram).buildScene}
          height={PICTURE_HEIGHTS[isTablet ? 'tablet' : 'phone']}
          isRounded={false}
        />
      )}
      <View style={styles.content}>
        <AppText style={styles.question}>{FORMULAS[setting.formulaId].example.question}</AppText>
        <Button
          label="Try this example"
          variant="secondary"
          onPress={() => updateForm(() => createFormValues(inputs))}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
  question: { textAlign: 'center' },
});
