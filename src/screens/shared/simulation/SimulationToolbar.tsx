import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toolbar, type ToolbarItem } from '../../../component/layout/Toolbar';
import { READABLE_WIDTH_STYLE, SPACING } from '../../../component/theme/tokens';
import { AnswerModeControl } from './AnswerModeControl';
import { MoreSheet } from './MoreSheet';
import { useCommonTools } from './useCommonTools';
import type { SimulationDraftProps } from './useSimulationDraft';

interface SimulationToolbarProps extends SimulationDraftProps {
  /** Shown after the tools. */
  navigationItems: readonly ToolbarItem[];
  /** See `MoreSheet`. */
  onReset?(): void;
}

/** The tools of a simulation, and the row of answer modes that the Answers tool opens. */
export function SimulationToolbar({
  draft,
  navigationItems,
  onReset,
}: SimulationToolbarProps): ReactElement {
  const isFocused = useIsFocused();
  const { values } = draft.committedValues.inputs;
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const { commonItems, areModesOpen } = useCommonTools(values.answerMode, () =>
    setIsMoreOpen(true),
  );

  const items: ToolbarItem[] = [
    ...draft.definition.tools
      .filter(tool => tool.isInToolbar)
      .map(({ key, icon, label, description }) => ({
        icon,
        label,
        hint: description,
        isChecked: values[key] === true,
        onPress: () => draft.commitChanges({ values: { [key]: !values[key] } }),
      })),
    ...commonItems,
    ...navigationItems,
  ];

  return (
    <>
      <Toolbar
        items={items.map(item => ({
          ...item,
          // Several screens with a toolbar stay mounted, and a test ID must be unique.
          testID: isFocused ? `tool-${item.label.toLowerCase()}` : undefined,
        }))}
      />
      {areModesOpen && (
        <View style={styles.modes}>
          <AnswerModeControl
            value={values.answerMode}
            onChange={answerMode => draft.commitChanges({ values: { answerMode } })}
          />
        </View>
      )}
      <MoreSheet
        draft={draft}
        isVisible={isMoreOpen}
        onReset={onReset}
        onClose={() => setIsMoreOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modes: { ...READABLE_WIDTH_STYLE, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
