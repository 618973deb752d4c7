import { useMemo, type ReactElement } from 'react';
import { ChartCard } from '../../component/charts/ChartCard';
import { createReadingsChart, type Reading } from '../../utils/practical/readings';
import { formatCount } from '../../utils/text/text';

export function ReadingsChart({ readings }: { readings: readonly Reading[] }): ReactElement {
  const data = useMemo(() => createReadingsChart(readings), [readings]);
  const countText = formatCount(readings.length, 'reading');
  const caption =
    readings.length < 2
      ? 'Change the angle and record another reading.'
      : 'The slope of this line is the refractive index.';
  return (
    <ChartCard
      title="sin θ₁ against sin θ₂"
      detail={countText}
      caption={readings.length > 0 ? caption : undefined}
      description={`Chart of the sine of the angle of incidence against the sine of the angle of refraction, with ${countText}.`}
      data={data}
      fillsHeight
    />
  );
}
