import { memo, type ReactElement } from 'react';
import { PillButton } from '../../../component/controls/PillButton';
import { useRunAction } from './useRunAction';
import type { SimulationDraftProps } from './useSimulationDraft';

/** The actions that take one tap. Those that open another simulation are in `MoreSheet`. */
export const ActionLinks = memo(function ActionLinks({
  draft,
}: SimulationDraftProps): ReactElement[] {
  const runAction = useRunAction(draft);
  return draft.committedValues
    .listActions()
    .filter(action => !('simulation' in action))
    .map(action => (
      <PillButton
        key={action.label}
        variant="link"
        icon={action.icon}
        label={action.label}
        isRepeatable={'changes' in action}
        onPress={() => runAction(action)}
      />
    ));
});
