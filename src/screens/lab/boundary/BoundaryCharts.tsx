import { useMemo, type ReactElement } from 'react';
import { ChartCard } from '../../../component/charts/ChartCard';
import { useDraftValues } from '../../../component/hooks/useDraft';
import {
  createReflectanceChart,
  createRefractionChart,
} from '../../../utils/boundary/boundaryCharts';
import { solveBoundaryInputs } from '../../../utils/boundary/boundaryModel';
import { formatPercent, formatSpokenAngle } from '../../../utils/numbers/formatting';
import type { BoundaryDraftProps } from './useBoundaryDraft';

export function RefractionChart({ draft }: BoundaryDraftProps): ReactElement {
  const { n1, n2, incidenceDeg, refraction } = solveBoundaryInputs(useDraftValues(draft));
  const data = useMemo(() => createRefractionChart(n1, n2), [n1, n2]);
  const marker =
    refraction.kind === 'refracted' ? { x: incidenceDeg, y: refraction.refractionDeg } : null;
  const outcome = marker === null ? 'no refracted ray' : formatSpokenAngle(marker.y);
  return (
    <ChartCard
      title="θ₂ against θ₁"
      description={`Chart of the angle of refraction against the angle of incidence: ${formatSpokenAngle(incidenceDeg)} gives ${outcome}.`}
      data={data}
      marker={marker}
    />
  );
}

export function ReflectanceChart({ draft }: BoundaryDraftProps): ReactElement {
  const inputs = useDraftValues(draft);
  const { polarization } = inputs;
  const { n1, n2, incidenceDeg, reflectance } = solveBoundaryInputs(inputs);
  const data = useMemo(() => createReflectanceChart(n1, n2, polarization), [n1, n2, polarization]);
  return (
    <ChartCard
      title="Reflectance against θ₁"
      description={`Chart of the reflectance against the angle of incidence: ${formatSpokenAngle(incidenceDeg)} gives ${formatPercent(reflectance)}.`}
      data={data}
      marker={{ x: incidenceDeg, y: 100 * reflectance }}
    />
  );
}
