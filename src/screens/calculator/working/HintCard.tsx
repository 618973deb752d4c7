import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { Card } from '../../../component/layout/Card';
import { Divider } from '../../../component/layout/Divider';
import { Formula } from '../../../component/math/Formula';
import { AppText, TEXT_VARIANTS } from '../../../component/text/AppText';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../component/theme/tokens';
import { describeMissingValues } from '../../../utils/formulas/summarizeProblem';
import {
  createExampleInputs,
  createFormValues,
  hasTypedText,
  readInputs,
} from '../../../utils/formulas/form/formValues';
import { FORMULAS } from '../../../utils/formulas/formulas';
import { useCalculatorControls, useCalculatorValues } from '../CalculatorProvider';

/** Says what is missing. It offers the example only while that would replace nothing typed. */
export function HintCard(): ReactElement {
  const { form, errors } = useCalculatorValues();
  const { updateForm } = useCalculatorControls();
  const { id, equation, example } = FORMULAS[form.formulaId];
  return (
    <Card style={styles.card}>
      <View style={styles.hint}>
        <Formula
          notation={equation}
          size={TEXT_VARIANTS.title.fontSize}
          maxFontScale={MAX_BAR_FONT_SCALE}
        />
        <AppText variant="footnote" color="textMuted" style={styles.centered}>
          {errors === undefined
            ? describeMissingValues(readInputs(form))
            : 'Correct the marked values to see the result.'}
        </AppText>
      </View>
      {!hasTypedText(form) && (
        <>
          <Divider />
          <AppText style={styles.centered}>{example.question}</AppText>
          <Button
            label="Try this example"
            variant="secondary"
            onPress={() => updateForm(() => createFormValues(createExampleInputs(id)))}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  hint: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  centered: { textAlign: 'center' },
});
