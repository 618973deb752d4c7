import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { NumberField } from '../../component/controls/NumberField';
import { announceMessage } from '../../component/hooks/useAnnouncement';
import { Columns } from '../../component/layout/Columns';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { MysteryRound, Reading } from '../../types/practical';
import { AIR_INDEX, computeRefractionAngle } from '../../utils/optics/snell';
import { validateAngleText } from '../../utils/practical/analyzeReadings';
import { MAX_READING_COUNT, READING_LIMIT_MESSAGE } from '../../utils/practical/practicals';
import { formatDecimal, formatFixed, formatSpokenAngle } from '../../utils/text/formatting';

/** The most decimals that the angle's own field shows. */
const INCIDENCE_DECIMAL_COUNT = 3;

interface ReadingFormProps {
  round: MysteryRound;
  isAssisted: boolean;
  onRecord(reading: Reading): void;
}

/** Records θ2 at the current angle of incidence: as typed, or as traced when `isAssisted`. */
export function ReadingForm({ round, isAssisted, onRecord }: ReadingFormProps): ReactElement {
  const { medium, incidenceDeg, readings } = round;
  const showToast = useToast();
  const precision = useAppSelector(selectPrecision);
  const [typedText, setTypedText] = useState<string | null>(null);
  const incidenceText = formatDecimal(incidenceDeg, 0, INCIDENCE_DECIMAL_COUNT);
  const refractionText = isAssisted
    ? formatFixed(
        computeRefractionAngle(AIR_INDEX, medium.refractiveIndex, incidenceDeg),
        precision,
      )
    : (typedText ?? '');
  const validation = validateAngleText(refractionText);
  const isRecorded =
    isAssisted &&
    readings.some(
      reading =>
        reading.incidenceText === incidenceText && reading.refractionText === refractionText,
    );

  function recordReading(): void {
    if (readings.length >= MAX_READING_COUNT) {
      showToast(READING_LIMIT_MESSAGE);
    } else if (validation.kind === 'invalid') {
      // Shows the error of an untouched field.
      setTypedText(refractionText);
    } else {
      onRecord({ incidenceText, refractionText, isExcluded: false });
      setTypedText(null);
      // The keyboard hides part of the protractor, which the next reading needs.
      Keyboard.dismiss();
      announceMessage(
        `Recorded: ${formatSpokenAngle(incidenceDeg, precision)} gives ${formatSpokenAngle(validation.value, precision)}`,
      );
    }
  }

  return (
    <Columns>
      {!isAssisted && (
        <NumberField
          label="θ₂ on the protractor"
          unit="°"
          placeholder="?"
          testID="mystery-refraction-input"
          value={refractionText}
          error={
            typedText !== null && validation.kind === 'invalid' ? validation.message : undefined
          }
          onChangeText={setTypedText}
          onSubmitEditing={recordReading}
        />
      )}
      <View style={styles.buttonFrame}>
        <Button
          label={isRecorded ? 'Recorded' : 'Record reading'}
          trailingIcon={isRecorded ? 'check' : undefined}
          disabled={isRecorded}
          onPress={recordReading}
        />
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  // The field's height, so that `isAssisted`, which removes the field, causes no layout shift.
  buttonFrame: { minHeight: 62, justifyContent: 'center' },
});
