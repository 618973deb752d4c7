import { useMemo, type ReactElement } from 'react';
import { Chart } from '../../../component/charts/Chart';
import { ChartMarker } from '../../../component/charts/ChartMarker';
import { useDraftValues, useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import {
  createReflectanceChart,
  createRefractionChart,
  describeReflectanceChart,
  describeRefractionChart,
} from '../../../utils/simulations/boundary/boundaryCharts';
import { solveBoundaryInputs } from '../../../utils/simulations/boundary/boundaryModel';
import { formatAngle, formatPercent } from '../../../utils/text/formatting';
import type { BoundaryDraftProps } from './useBoundaryDraft';

interface BoundaryChartProps extends BoundaryDraftProps {
  isCompact: boolean;
  /** The chart shares its row, so its header is shortened. */
  isHalfWidth: boolean;
}

function RefractionMarker({ draft }: BoundaryDraftProps): ReactElement | null {
  const { incidenceDeg, refraction } = solveBoundaryInputs(useDraftValues(draft));
  return refraction.kind === 'refracted' ? (
    <ChartMarker x={incidenceDeg} y={refraction.refractionDeg} />
  ) : null;
}

export function RefractionChart({
  draft,
  isCompact,
  isHalfWidth,
}: BoundaryChartProps): ReactElement {
  const { n1, n2, refraction } = solveBoundaryInputs(useThrottledDraftValues(draft));
  const precision = useAppSelector(selectPrecision);
  const data = useMemo(() => createRefractionChart(n1, n2), [n1, n2]);
  const detail =
    refraction.kind === 'refracted'
      ? `θ₂ = ${formatAngle(refraction.refractionDeg, precision)}`
      : 'Reflected';
  return (
    <Chart
      title="θ₂ against θ₁"
      detail={isHalfWidth ? undefined : detail}
      description={describeRefractionChart(solveBoundaryInputs(draft.committedValues))}
      data={data}
      isCompact={isCompact}
    >
      <RefractionMarker draft={draft} />
    </Chart>
  );
}

function ReflectanceMarker({ draft }: BoundaryDraftProps): ReactElement {
  const { incidenceDeg, reflectance } = solveBoundaryInputs(useDraftValues(draft));
  return <ChartMarker x={incidenceDeg} y={100 * reflectance} />;
}

export function ReflectanceChart({
  draft,
  isCompact,
  isHalfWidth,
}: BoundaryChartProps): ReactElement {
  const inputs = useThrottledDraftValues(draft);
  const { polarization } = inputs;
  const { n1, n2, reflectance } = solveBoundaryInputs(inputs);
  const data = useMemo(() => createReflectanceChart(n1, n2, polarization), [n1, n2, polarization]);
  return (
    <Chart
      title={isHalfWidth ? 'Reflectance' : 'Reflectance against θ₁'}
      detail={isHalfWidth ? undefined : formatPercent(reflectance)}
      description={describeReflectanceChart(solveBoundaryInputs(draft.committedValues))}
      data={data}
      isCompact={isCompact}
    >
      <ReflectanceMarker draft={draft} />
    </Chart>
  );
}
