import type { ReactElement } from 'react';
import type { ActionRowProps } from '../../../component/controls/ActionRow';
import { SwitchRow } from '../../../component/controls/SwitchRow';
import { MenuSheet } from '../../../component/overlays/MenuSheet';
import type { VisibilityProps } from '../../../component/overlays/Sheet';
import { useAppDispatch } from '../../../store/hooks';
import { simulationReset } from '../../../store/inputs/simulationsSlice';
import { usePaperViewItem } from './usePaperViewItem';
import { useRunAction } from './useRunAction';
import type { SimulationDraftProps } from './useSimulationDraft';

interface MoreSheetProps extends SimulationDraftProps, VisibilityProps {
  /** Replaces the reset of the store's inputs, for a draft whose inputs are held elsewhere. */
  onReset?(): void;
}

/** The tools that are not in the toolbar, and the less common actions. */
export function MoreSheet({ draft, isVisible, onReset, onClose }: MoreSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction(draft);
  const { id, tools } = draft.definition;
  const { inputs, listActions } = draft.committedValues;
  const items: ActionRowProps[] = [
    ...listActions()
      .filter(action => 'simulation' in action)
      .map(action => ({
        icon: action.icon,
        label: action.label,
        onPress: () => runAction(action),
      })),
    usePaperViewItem({ id, inputs }),
    {
      icon: 'restore',
      label: 'Reset',
      description: 'Returns to the starting values',
      onPress: onReset ?? (() => dispatch(simulationReset(id))),
    },
  ];
  return (
    <MenuSheet isVisible={isVisible} title="More" items={items} onClose={onClose}>
      {tools
        .filter(tool => !tool.isInToolbar)
        .map(({ key, ...tool }) => (
          <SwitchRow
            key={key}
            {...tool}
            value={inputs.values[key] === true}
            onChange={value => draft.commitChanges({ values: { [key]: value } })}
          />
        ))}
    </MenuSheet>
  );
}
