import { useState, type ReactElement } from 'react';
import type { CanvasButton } from '../../../component/canvas/Canvas';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { SimulationLayout } from '../../../component/layout/SimulationLayout';
import { OptionsSheet } from '../../../component/overlays/OptionsSheet';
import { useAppDispatch } from '../../../store/hooks';
import { boundaryOptionsChanged } from '../../../store/inputs/boundarySlice';
import type { BoundaryOptions } from '../../../types/simulation';
import { solveBoundaryInputs } from '../../../utils/boundary/boundaryModel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BoundaryCanvas } from './BoundaryCanvas';
import { ReflectanceChart, RefractionChart } from './BoundaryCharts';
import { BoundaryControls } from './BoundaryControls';
import { BOUNDARY_OPTION_DEFINITIONS } from './boundaryOptionDefinitions';
import { MediaCard } from './MediaCard';
import { useBoundaryDraft } from './useBoundaryDraft';

const CONTROLS_HEIGHT = 340;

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

  return (
    <>
      <SimulationLayout
        canvas={<BoundaryCanvas draft={draft} variant="standard" buttons={buttons} />}
        controlsHeight={CONTROLS_HEIGHT}
      >
        <BoundaryControls draft={draft} />
        {options.showRefractionChart && !hideAnswers && <RefractionChart draft={draft} />}
        {options.showReflectanceChart && !hideAnswers && <ReflectanceChart draft={draft} />}
        <MediaCard draft={draft} />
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
