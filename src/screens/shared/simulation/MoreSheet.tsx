import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../../component/controls/ActionRow';
import { SwitchRow } from '../../../component/controls/SwitchRow';
import { Divider } from '../../../component/layout/Divider';
import { Sheet } from '../../../component/overlays/Sheet';
import { useAppDispatch } from '../../../store/hooks';
import { simulationReset } from '../../../store/inputs/simulationsSlice';
import { useAppNavigation } from '../useAppNavigation';
import { useRunAction } from './useRunAction';
import type { SimulationDraftProps } from './useSimulationDraft';

interface MoreSheetProps extends SimulationDraftProps {
  isVisible: boolean;
  /** Replaces the reset of the store's inputs, for a draft whose inputs are held elsewhere. */
  onReset?(): void;
  onClose(): void;
}

/** The tools that are not in the toolbar, and the less common actions. */
export function MoreSheet({ draft, isVisible, onReset, onClose }: MoreSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runAction = useRunAction(draft);
  const { id, tools } = draft.definition;
  const { inputs, listActions } = draft.committedValues;
  const listedTools = tools.filter(tool => !tool.isInToolbar);

  function resetStoredInputs(): void {
    dispatch(simulationReset(id));
  }

  function closeAndRun(callback: () => void): void {
    onClose();
    callback();
  }

  return (
    <Sheet isVisible={isVisible} title="More" onClose={onClose}>
      <View>
        {listedTools.map(({ key, icon, label, description }) => (
          <SwitchRow
            key={key}
            icon={icon}
            label={label}
            description={description}
            value={inputs.values[key] === true}
            onChange={value => draft.commitChanges({ values: { [key]: value } })}
          />
        ))}
        {listedTools.length > 0 && <Divider />}
        {listActions()
          .filter(action => 'simulation' in action)
          .map(action => (
            <ActionRow
              key={action.label}
              icon={action.icon}
              label={action.label}
              onPress={() => closeAndRun(() => runAction(action))}
            />
          ))}
        <ActionRow
          icon="file-outline"
          label="Paper view"
          description="Dark lines on white, for a worksheet"
          onPress={() =>
            closeAndRun(() => navigation.navigate('PaperView', { simulation: { id, inputs } }))
          }
        />
        <ActionRow
          icon="restore"
          label="Reset"
          description="Returns to the starting values"
          onPress={() => closeAndRun(onReset ?? resetStoredInputs)}
        />
      </View>
    </Sheet>
  );
}
