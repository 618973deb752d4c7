import { useMemo, type ReactElement } from 'react';
import { ChartCard } from '../../../component/charts/ChartCard';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import {
  createReflectanceChart,
  createRefractionChart,
  describeReflectanceChart,
  describeRefractionChart,
} from '../../../utils/boundary/boundaryCharts';
import { solveBoundaryInputs } from '../../../utils/boundary/boundaryModel';
import { formatAngle, formatPercent } from '../../../utils/numbers/formatting';
import type { BoundaryDraftProps } from './useBoundaryDraft';

export function RefractionChart({ draft }: BoundaryDraftProps): ReactElement {
  const { n1, n2, incidenceDeg, refraction } = solveBoundaryInputs(useThrottledDraftValues(draft));
  const precision = useAppSelector(selectPrecision);
  const data = useMemo(() => createRefractionChart(n1, n2), [n1, n2]);
  const marker =
    refraction.kind === 'refracted' ? { x: incidenceDeg, y: refraction.refractionDeg } : null;
  return (
    <ChartCard
      title="θ₂ against θ₁"
      detail={marker === null ? 'Reflected' : `θ₂ = ${formatAngle(marker.y, precision)}`}
      description={describeRefractionChart(solveBoundaryInputs(draft.committedValues))}
      data={data}
      marker={marker}
    />
  );
}

export function ReflectanceChart({ draft }: BoundaryDraftProps): ReactElement {
  const inputs = useThrottledDraftValues(draft);
  const { polarization } = inputs;
  const { n1, n2, incidenceDeg, reflectance } = solveBoundaryInputs(inputs);
  const data = useMemo(() => createReflectanceChart(n1, n2, polarization), [n1, n2, polarization]);
  return (
    <ChartCard
      title="Reflectance against θ₁"
      detail={formatPercent(reflectance)}
      description={describeReflectanceChart(solveBoundaryInputs(draft.committedValues))}
      data={data}
      marker={{ x: incidenceDeg, y: 100 * reflectance }}
    />
  );
}
