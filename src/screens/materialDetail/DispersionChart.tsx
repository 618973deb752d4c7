import { useMemo, type ReactElement } from 'react';
import { ChartCard } from '../../component/charts/ChartCard';
import { ChartMarker } from '../../component/charts/ChartMarker';
import type { Material } from '../../types/material';
import {
  createDispersionChart,
  describeDispersionBasis,
  describeDispersionChart,
} from '../../utils/scene/dispersionChart';
import { formatIndex } from '../../utils/text/formatting';
import { REFERENCE_WAVELENGTH_NM } from '../../utils/optics/dispersion';

export function DispersionChart({ material }: { material: Material }): ReactElement {
  const data = useMemo(() => createDispersionChart(material), [material]);
  return (
    <ChartCard
      title="Index across the spectrum"
      detail={`${formatIndex(material.nD)} at ${REFERENCE_WAVELENGTH_NM} nm`}
      caption={describeDispersionBasis(material)}
      description={describeDispersionChart(material)}
      data={data}
    >
      <ChartMarker x={REFERENCE_WAVELENGTH_NM} y={material.nD} />
    </ChartCard>
  );
}
