import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftValues } from '../../../component/hooks/useDraft';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { ReadoutChips } from '../../../component/readouts/ReadoutChips';
import { ReadoutStatistics } from '../../../component/readouts/ReadoutStatistics';
import { useReadouts } from '../../../component/readouts/useReadouts';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { Readout } from '../../../types/simulationResult';
import { formatMediumWithIndex } from '../../../utils/materials/media';
import type { SimulationDraftProps } from './useSimulationDraft';

/** The sliders and the media show the givens, and a medium's other values are detail. */
function isResult({ isGiven, isChip, mediumKey, isPrimary }: Readout): boolean {
  return isPrimary ?? (!isGiven && !isChip && mediumKey === undefined);
}

function MediumNames({ draft }: SimulationDraftProps): ReactElement[] {
  const { tracedMedia } = useDraftValues(draft);
  const names = new Set(Object.values(tracedMedia).map(formatMediumWithIndex));
  return [...names].map((name, index) => (
    <AppText key={index} variant="heading" allowFontScaling={false}>
      {name}
    </AppText>
  ));
}

/** The media and the results of a simulation, in text that is legible from a distance. */
export function PresentationValues({
  draft,
  testIDPrefix,
}: SimulationDraftProps & { testIDPrefix: string }): ReactElement {
  const readouts = useReadouts(draft);
  const { isNarrow, isShort, hasLargeText } = useWindowLayout();
  const unscaledSize = isNarrow || isShort ? 'medium' : 'large';
  return (
    <View style={styles.values}>
      <View style={styles.row}>
        <MediumNames draft={draft} />
      </View>
      <View style={styles.row}>
        <ReadoutStatistics
          readouts={readouts.filter(isResult)}
          size={hasLargeText ? 'small' : unscaledSize}
          testIDPrefix={testIDPrefix}
          onChange={draft.commitChanges}
        />
      </View>
      <ReadoutChips readouts={readouts} testIDPrefix={testIDPrefix} />
    </View>
  );
}

const styles = StyleSheet.create({
  values: { gap: SPACING.xs, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
