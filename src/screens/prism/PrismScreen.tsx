import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CanvasButton } from '../../component/canvas/Canvas';
import { OptionSwitches, type OptionDefinition } from '../../component/controls/OptionSwitches';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { Screen } from '../../component/layout/Screen';
import { SimulationLayout } from '../../component/layout/SimulationLayout';
import { OptionsSheet } from '../../component/overlays/OptionsSheet';
import { SPACING } from '../../component/theme/tokens';
import type { PrismOptions } from '../../types/simulation';
import { getSpectrumUnavailableReason } from '../../utils/materials/materialGroups';
import { MediumPicker } from '../shared/materialList/MediumPicker';
import { useAppNavigation } from '../shared/useAppNavigation';
import { SetupActions } from '../shared/setupSaving/SetupActions';
import { ColorTable } from './ColorTable';
import { DeviationChart } from './DeviationChart';
import { NonShrinkingColumn } from './NonShrinkingColumn';
import { PrismCanvas } from './PrismCanvas';
import { PrismControls } from './PrismControls';
import { PrismMaterialGrid } from './PrismMaterialGrid';
import { PrismNotes } from './PrismNotes';
import { PrismReadout } from './PrismReadout';
import { usePrismAnnouncement } from './usePrismAnnouncement';
import { usePrismDraft } from './usePrismDraft';

/** Includes the room for one note under the sliders. */
const CONTROLS_HEIGHT = 344;

const OPTION_DEFINITIONS: readonly OptionDefinition<keyof PrismOptions>[] = [
  {
    name: 'showDeviationChart',
    icon: 'chart-line',
    label: 'Deviation chart',
    description: 'Plots every entry angle and finds the minimum deviation',
  },
  {
    name: 'showColorTable',
    icon: 'table',
    label: 'Angles by colour',
    description: 'Both faces, exit and deviation for all seven',
  },
];

export function PrismScreen(): ReactElement {
  const navigation = useAppNavigation();
  const draft = usePrismDraft();
  const { hasLargeText, isTablet } = useWindowLayout();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { medium, options } = draft.committedValues;
  usePrismAnnouncement(draft.committedValues);

  const switchesProps = {
    definitions: OPTION_DEFINITIONS,
    values: options,
    onChange: (values: PrismOptions) => draft.commitChanges({ options: values }),
  };
  const buttons: CanvasButton[] = [
    { icon: 'tune-variant', label: 'Instruments', onPress: () => setAreOptionsOpen(true) },
    {
      icon: 'arrow-expand',
      label: 'Presentation mode',
      onPress: () => navigation.navigate('PrismPresentation'),
    },
  ];

  return (
    <Screen title="Prism" actions={<SetupActions setupType="prism" />}>
      <SimulationLayout
        canvas={<PrismCanvas draft={draft} variant="standard" buttons={buttons} />}
        controlsHeight={CONTROLS_HEIGHT}
        tabletFooter={<PrismMaterialGrid />}
      >
        <PrismReadout draft={draft} />
        <MediumPicker
          label={hasLargeText ? 'Use material' : 'Material'}
          sheetTitle="Prism material"
          medium={medium}
          mediumName={medium.name ?? 'Index set by hand'}
          actionLabel={hasLargeText ? undefined : 'Use material'}
          getUnavailableReason={getSpectrumUnavailableReason}
          testID="prism-material-picker"
          onPick={pickedMedium => draft.commitChanges({ medium: pickedMedium })}
        />
        <PrismControls draft={draft} />
        {isTablet && (
          <Card padding="rows" style={styles.switches}>
            <OptionSwitches {...switchesProps} />
          </Card>
        )}
        <NonShrinkingColumn key={JSON.stringify(options)}>
          {options.showDeviationChart && <DeviationChart draft={draft} />}
          {/* Notes mount and unmount during a drag, so they are under every control. */}
          <PrismNotes draft={draft} />
          {options.showColorTable && <ColorTable draft={draft} />}
        </NonShrinkingColumn>
      </SimulationLayout>
      <OptionsSheet
        {...switchesProps}
        isVisible={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switches: { marginTop: SPACING.sm },
});
