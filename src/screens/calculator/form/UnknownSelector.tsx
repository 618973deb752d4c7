import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, type SegmentOption } from '../../../component/controls/SegmentedControl';
import { Formula } from '../../../component/math/Formula';
import { AppText } from '../../../component/text/AppText';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../../component/theme/tokens';
import type { Variable } from '../../../types/formula';
import { speakQuantity } from '../../../utils/formulas/spokenText';
import { changeUnknown } from '../../../utils/formulas/form/changeSetting';
import { getSolvableVariables } from '../../../utils/formulas/quantities';
import { useCalculatorControls } from '../CalculatorProvider';

function createOption(variable: Variable): SegmentOption<string> {
  return {
    value: variable.id,
    label: speakQuantity(variable),
    testID: `calculator-solve-${variable.id}`,
    renderLabel: color => (
      <View aria-hidden>
        <Formula notation={variable.symbol} color={color} maxFontScale={MAX_BAR_FONT_SCALE} />
      </View>
    ),
  };
}

/** "Solve for". A formula with fixed outputs has none. */
export function UnknownSelector(): ReactElement | null {
  const { setting, updateForm } = useCalculatorControls();
  if (setting.solveFor === null) {
    return null;
  }
  const options = getSolvableVariables(setting).map(createOption);
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        color="textMuted"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        Solve for
      </AppText>
      <View style={[styles.control, { flexBasis: options.length * MIN_TOUCH_SIZE }]}>
        <SegmentedControl
          label="Solve for"
          options={options}
          value={setting.solveFor}
          onChange={solveFor => updateForm(current => changeUnknown(current, solveFor))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  label: { paddingLeft: SPACING.xs },
  control: { flexGrow: 1 },
});
