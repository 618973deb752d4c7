import type { ReactElement } from 'react';
import { SegmentedControl, type SegmentOption } from '../../../component/controls/SegmentedControl';
import { SliderField } from '../../../component/controls/SliderField';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { Notice } from '../../../component/text/Notice';
import type { Polarization } from '../../../types/simulation';
import {
  validateSliderIncidence,
  validateWavelength,
  WAVELENGTH_RANGE,
} from '../../../utils/simulations/boundary/boundaryControls';
import { hasInfraredMedium } from '../../../utils/simulations/boundary/boundaryModel';
import { formatDecimal } from '../../../utils/text/formatting';
import type { BoundaryDraftProps } from './useBoundaryDraft';
import { useIncidenceSlider } from './useIncidenceSlider';

const POLARIZATION_OPTIONS: readonly SegmentOption<Polarization>[] = [
  { value: 'unpolarized', label: 'Unpolarised' },
  { value: 's', label: 's-polarised' },
  { value: 'p', label: 'p-polarised' },
];

function IncidenceField({ draft }: BoundaryDraftProps): ReactElement {
  return (
    <SliderField
      {...useIncidenceSlider(draft)}
      unit="°"
      rule={validateSliderIncidence}
      testID="lab-incidence"
    />
  );
}

function WavelengthField({ draft }: BoundaryDraftProps): ReactElement {
  const inputs = useThrottledDraftValues(draft);
  if (hasInfraredMedium(inputs)) {
    const message = 'One medium passes only infrared light, so the wavelength cannot be changed.';
    return <Notice tone="info" message={message} />;
  }
  return (
    <SliderField
      layout="inline"
      label="Wavelength"
      value={inputs.wavelengthNm}
      valueText={`${formatDecimal(inputs.wavelengthNm)} nm`}
      range={WAVELENGTH_RANGE}
      unit="nm"
      rule={validateWavelength}
      testID="lab-wavelength"
      onPreview={wavelengthNm => draft.previewChanges({ wavelengthNm })}
      onCommit={wavelengthNm => draft.commitChanges({ wavelengthNm })}
    />
  );
}

export function BoundaryControls({ draft }: BoundaryDraftProps): ReactElement {
  const { options, polarization } = draft.committedValues;
  return (
    <>
      <IncidenceField draft={draft} />
      {options.showWavelengthControl && <WavelengthField draft={draft} />}
      {options.showPolarizationControl && (
        <SegmentedControl
          label="Polarisation"
          options={POLARIZATION_OPTIONS}
          value={polarization}
          onChange={value => draft.commitChanges({ polarization: value })}
        />
      )}
    </>
  );
}
