import { memo, useMemo, type ReactElement } from 'react';
import { ChartCard } from '../../component/charts/ChartCard';
import { ChartMarker } from '../../component/charts/ChartMarker';
import { Button } from '../../component/controls/Button';
import { useDraftValues, useThrottledDraftValues } from '../../component/hooks/useDraft';
import { Notice } from '../../component/text/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import { formatSpokenAngle } from '../../utils/text/formatting';
import { tracePrism } from '../../utils/optics/prism';
import {
  createDeviationChart,
  findMinimumDeviationTarget,
} from '../../utils/simulations/prism/deviationChart';
import { formatDeviation } from '../../utils/simulations/prism/prismReadout';
import type { PrismDraftProps } from './usePrismDraft';

interface MinimumButtonProps extends PrismDraftProps {
  entryDeg: number | null;
}

const MinimumButton = memo(function MinimumButton({
  draft,
  entryDeg,
}: MinimumButtonProps): ReactElement {
  return (
    <Button
      label="Go to minimum deviation"
      variant="secondary"
      trailingIcon="target"
      disabled={entryDeg === null}
      onPress={() => entryDeg !== null && draft.commitChanges({ entryDeg })}
    />
  );
});

function DeviationMarker({ draft }: PrismDraftProps): ReactElement | null {
  const { medium, apexDeg, entryDeg } = useDraftValues(draft);
  const ray = tracePrism(medium.refractiveIndex, apexDeg, entryDeg);
  return ray.kind === 'exited' ? <ChartMarker x={entryDeg} y={ray.deviationDeg} /> : null;
}

export function DeviationChart({ draft }: PrismDraftProps): ReactElement {
  const { medium, apexDeg, entryDeg } = useThrottledDraftValues(draft);
  const { refractiveIndex } = medium;
  const precision = useAppSelector(selectPrecision);
  const { data, minimum } = useMemo(
    () => ({
      data: createDeviationChart(refractiveIndex, apexDeg),
      minimum: findMinimumDeviationTarget(refractiveIndex, apexDeg),
    }),
    [refractiveIndex, apexDeg],
  );
  const ray = tracePrism(refractiveIndex, apexDeg, entryDeg);
  const outcome = ray.kind === 'exited' ? formatSpokenAngle(ray.deviationDeg) : 'no exit ray';

  return (
    <>
      {data === null ? (
        <Notice tone="info" title="No deviation to chart" message={minimum.explanation} />
      ) : (
        <ChartCard
          title="Deviation against entry"
          detail={formatDeviation(ray, precision)}
          caption={minimum.explanation}
          description={`Chart of the deviation against the entry angle: ${formatSpokenAngle(entryDeg)} gives ${outcome}.`}
          data={data}
        >
          <DeviationMarker draft={draft} />
        </ChartCard>
      )}
      <MinimumButton draft={draft} entryDeg={minimum.entryDeg} />
    </>
  );
}
