import { useState, type ReactElement } from 'react';
import type { CanvasButton } from '../../../component/canvas/Canvas';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { SimulationLayout } from '../../../component/layout/SimulationLayout';
import { OptionsSheet } from '../../../component/overlays/OptionsSheet';
import { useAppDispatch } from '../../../store/hooks';
import { boundaryOptionsChanged } from '../../../store/inputs/boundarySlice';
import type { BoundaryOptions } from '../../../types/simulation';
import { solveBoundaryInputs } from '../../../utils/simulations/boundary/boundaryModel';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { ExperimentGrid } from '../experiment/ExperimentGrid';
import { BoundaryCanvas } from './BoundaryCanvas';
import { BoundaryControls } from './BoundaryControls';
import { BOUNDARY_OPTION_DEFINITIONS } from './boundaryOptionDefinitions';
import { BoundaryReadout } from './BoundaryReadout';
import { ChartsCard } from './ChartsCard';
import { MediaCard } from './MediaCard';
import { useBoundaryDraft } from './useBoundaryDraft';

/** The height of the angle's slider and the card of media. */
const BASE_CONTROLS_HEIGHT = 340;
const CONTROL_ROW_HEIGHT = 52;
const CHART_HEIGHT = 164;

function hasChart(options: BoundaryOptions): boolean {
  return options.showRefractionChart || options.showReflectanceChart;
}

function computeControlsHeight(options: BoundaryOptions): number {
  const rowCount = Number(options.showWavelengthControl) + Number(options.showPolarizationControl);
  const chartHeight = hasChart(options) ? CHART_HEIGHT : 0;
  return BASE_CONTROLS_HEIGHT + rowCount * CONTROL_ROW_HEIGHT + chartHeight;
}

export function BoundaryExperiment(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const draft = useBoundaryDraft();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { options } = draft.committedValues;
  const { showProtractor, showWavefronts, hideAnswers } = options;

  const { refraction } = solveBoundaryInputs(draft.committedValues);
  const isTotallyReflected = refraction.kind === 'totalInternalReflection';
  useAnnouncement(isTotallyReflected && !hideAnswers ? 'Total internal reflection' : null);

  function changeOptions(changes: Partial<BoundaryOptions>): void {
    dispatch(boundaryOptionsChanged(changes));
  }

  const buttons: CanvasButton[] = [
    {
      icon: 'angle-acute',
      label: 'Protractor',
      isChecked: showProtractor,
      onPress: () => changeOptions({ showProtractor: !showProtractor }),
    },
    {
      icon: 'sine-wave',
      label: 'Wavefronts',
      isChecked: showWavefronts,
      onPress: () => changeOptions({ showWavefronts: !showWavefronts }),
    },
    { icon: 'tune-variant', label: 'Instruments', onPress: () => setAreOptionsOpen(true) },
    {
      icon: 'arrow-expand',
      label: 'Presentation mode',
      onPress: () => navigation.navigate('BoundaryPresentation'),
    },
  ];

  // A chart leaves no room for the card of media, so the readout moves up under the chart.
  const showsChart = hasChart(options) && !hideAnswers;
  const readout = <BoundaryReadout draft={draft} />;

  return (
    <>
      <SimulationLayout
        canvas={<BoundaryCanvas draft={draft} variant="standard" buttons={buttons} />}
        controlsHeight={computeControlsHeight(options)}
        tabletFooter={<ExperimentGrid columnCount={2} />}
      >
        <BoundaryControls draft={draft} />
        {showsChart && <ChartsCard draft={draft}>{readout}</ChartsCard>}
        <MediaCard draft={draft}>{!showsChart && readout}</MediaCard>
      </SimulationLayout>
      <OptionsSheet
        isVisible={areOptionsOpen}
        definitions={BOUNDARY_OPTION_DEFINITIONS}
        values={options}
        onChange={changeOptions}
        onClose={() => setAreOptionsOpen(false)}
      />
    </>
  );
}
