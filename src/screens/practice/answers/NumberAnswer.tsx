import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { NumberField } from '../../../component/controls/NumberField';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { isUnitShown } from '../../../utils/forms/numberHint';
import { speakUnit } from '../../../utils/text/speech';

interface NumberAnswerProps {
  unit: string;
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** The button follows the field, because the keyboard covers the page's footer. */
export function NumberAnswer({
  unit,
  text,
  onSubmit,
  ...fieldProps
}: NumberAnswerProps): ReactElement {
  return (
    <>
      <NumberField
        {...fieldProps}
        label="Your answer"
        aria-label={unit === '' ? 'Your answer' : `Your answer, in ${speakUnit(unit)}`}
        testID="practice-answer"
        unit={unit}
        value={text}
        accessory={
          isUnitShown(text, unit) ? undefined : (
            <AppText color="textMuted" aria-hidden style={styles.unit}>
              {unit === '°' ? 'degrees' : unit}
            </AppText>
          )
        }
        onSubmitEditing={onSubmit}
      />
      <Button label="Check answer" onPress={onSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
});
