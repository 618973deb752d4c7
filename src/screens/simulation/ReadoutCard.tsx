import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDraftValues } from '../../component/hooks/useDraft';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { ReadoutChips } from '../../component/readouts/ReadoutChips';
import { ReadoutStatistics } from '../../component/readouts/ReadoutStatistics';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { ActionLinks } from '../shared/simulation/ActionLinks';
import type { SimulationDraftProps } from '../shared/simulation/useSimulationDraft';
import { MediumColumns } from './MediumColumns';

function Results({ draft }: SimulationDraftProps): ReactElement {
  const { isNarrow, isShort } = useWindowLayout();
  const { readouts } = useDraftValues(draft);
  const { testIDPrefix } = draft.definition;
  const hasRows = readouts.some(readout => readout.mediumKey !== undefined);
  return (
    <>
      <ReadoutStatistics
        readouts={readouts.filter(readout => readout.mediumKey === undefined && !readout.isChip)}
        variant={isNarrow || isShort || hasRows ? 'number' : 'numberLarge'}
        testIDPrefix={testIDPrefix}
        onChange={draft.commitChanges}
      />
      <ReadoutChips readouts={readouts} testIDPrefix={testIDPrefix} />
    </>
  );
}

/** The media of a simulation, its readouts and its actions. */
export function ReadoutCard({ draft }: SimulationDraftProps): ReactElement {
  const styles = useStyles();
  const hasMedia = draft.definition.mediumControls.length > 0;
  return (
    <Card padding="rows" style={styles.card}>
      <MediumColumns draft={draft} />
      <View style={[styles.results, hasMedia && styles.divided]}>
        <Results draft={draft} />
        <ActionLinks draft={draft} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: 6, paddingTop: 6 },
  results: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginHorizontal: 6,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
