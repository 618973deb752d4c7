import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { ReadoutChips } from '../../component/readouts/ReadoutChips';
import { ReadoutStatistics } from '../../component/readouts/ReadoutStatistics';
import { useReadouts } from '../../component/readouts/useReadouts';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { ActionLinks } from '../shared/simulation/ActionLinks';
import type { SimulationDraftProps } from '../shared/simulation/useSimulationDraft';
import { MediumColumns } from './MediumColumns';

function Results({
  draft,
  isCompact,
}: SimulationDraftProps & { isCompact: boolean }): ReactElement {
  const readouts = useReadouts(draft);
  const { testIDPrefix } = draft.definition;
  return (
    <>
      <ReadoutStatistics
        readouts={readouts.filter(readout => readout.mediumKey === undefined && !readout.isChip)}
        size={isCompact ? 'small' : 'medium'}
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
  const { isNarrow, isShort, isTablet, hasLargeText } = useWindowLayout();
  const hasMediumRows = draft.committedValues.readouts.some(
    ({ mediumKey }) => mediumKey !== undefined,
  );
  // Where the main result is a row under a medium, the other results are no larger than that row.
  const isCompact = isNarrow || isShort || hasMediumRows;
  return (
    <Card padding="rows" style={styles.card}>
      <MediumColumns draft={draft} />
      <View
        style={[
          styles.results,
          hasMediumRows ? styles.divided : styles.padded,
          isTablet && !hasMediumRows && styles.spaced,
          hasLargeText && styles.column,
        ]}
      >
        <Results draft={draft} isCompact={isCompact} />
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
  spaced: { columnGap: SPACING.xl },
  padded: { paddingVertical: SPACING.sm },
  column: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch', gap: SPACING.xs },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
