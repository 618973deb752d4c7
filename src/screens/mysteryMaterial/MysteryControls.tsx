import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { SliderField } from '../../component/controls/SliderField';
import { announceMessage } from '../../component/hooks/useAnnouncement';
import { useDraftValues } from '../../component/hooks/useDraft';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import { createRangeRule } from '../../utils/forms/numberRules';
import { INCIDENCE_RANGE } from '../../utils/simulations/definition/sliders';
import type { MysteryRound } from '../../utils/practical/mysteryRound';
import { takeReading, type Reading } from '../../utils/practical/readings';
import { formatInputAngle, formatSpokenAngle } from '../../utils/text/formatting';
import type { IncidenceDraft } from './useIncidenceDraft';

export function IncidenceField({ draft }: { draft: IncidenceDraft }): ReactElement {
  const values = useDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  return (
    <SliderField
      label="Angle of incidence"
      value={values.incidenceDeg}
      valueText={formatInputAngle(values.incidenceDeg, precision)}
      range={INCIDENCE_RANGE}
      unit="°"
      rule={createRangeRule('Angle', INCIDENCE_RANGE, '°')}
      testID="mystery-incidence"
      onPreview={incidenceDeg => draft.previewChanges({ incidenceDeg })}
      onCommit={incidenceDeg => draft.commitChanges({ incidenceDeg })}
    />
  );
}

interface RecordButtonProps {
  round: MysteryRound;
  incidenceDeg: number;
  onRecord(reading: Reading): void;
}

export function RecordButton({ round, incidenceDeg, onRecord }: RecordButtonProps): ReactElement {
  const precision = useAppSelector(selectPrecision);
  const reading = takeReading(round.medium.refractiveIndex, incidenceDeg, precision);
  const isRecorded = round.readings.some(
    recorded => recorded.incidenceDeg === reading.incidenceDeg,
  );

  function recordReading(): void {
    onRecord(reading);
    const incidence = formatSpokenAngle(reading.incidenceDeg, precision);
    announceMessage(
      `Recorded: ${incidence} gives ${formatSpokenAngle(reading.refractionDeg, precision)}`,
    );
  }

  return (
    <Button
      label={isRecorded ? 'Recorded' : 'Record reading'}
      trailingIcon={isRecorded ? 'check' : undefined}
      disabled={isRecorded}
      onPress={recordReading}
    />
  );
}
