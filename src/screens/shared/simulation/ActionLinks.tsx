import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { SPACING } from '../../../component/theme/tokens';
import { useRunAction } from './useRunAction';
import type { SimulationDraftProps } from './useSimulationDraft';

/** The actions that take one tap. Those that open another simulation are in `MoreSheet`. */
export const ActionLinks = memo(function ActionLinks({
  draft,
}: SimulationDraftProps): ReactElement | null {
  const runAction = useRunAction(draft);
  const { listInstrumentActions, listActions } = draft.committedValues;
  const actions = [...listInstrumentActions(), ...listActions()].filter(
    action => !('simulation' in action),
  );
  if (actions.length === 0) {
    return null;
  }
  return (
    <View style={styles.links}>
      {actions.map(action => (
        <PillButton
          key={action.label}
          variant="link"
          icon={action.icon}
          label={action.label}
          isRepeatable={'changes' in action}
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // At the end of the row, Swap media stays where it is when the critical angle appears.
  links: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    marginLeft: 'auto',
  },
});
