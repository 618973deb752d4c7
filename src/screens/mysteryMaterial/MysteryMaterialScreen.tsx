import { useReducer, useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { PillButton } from '../../component/controls/PillButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Columns } from '../../component/layout/Columns';
import { Screen } from '../../component/layout/Screen';
import { SimulationLayout } from '../../component/layout/SimulationLayout';
import { useToast } from '../../component/overlays/ToastProvider';
import { Notice } from '../../component/text/Notice';
import { getBuiltInMedium } from '../../store/builtInMedia';
import type { Medium } from '../../types/material';
import {
  createRound,
  pickMysteryMaterialId,
  reduceRound,
} from '../../utils/practical/mysteryRound';
import { fitSlope } from '../../utils/practical/readings';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { useDependencies } from '../shared/DependenciesContext';
import { useLeaveConfirmation } from '../shared/useLeaveConfirmation';
import { AnswerSheet } from './AnswerSheet';
import { DiscardReadingsSheet } from './DiscardReadingsSheet';
import { MysteryCanvas } from './MysteryCanvas';
import { IncidenceField, RecordButton } from './MysteryControls';
import { NewRoundSheets } from './NewRoundSheets';
import { ReadingsChart } from './ReadingsChart';
import { ReadingsTable } from './ReadingsTable';
import { ResultCard } from './ResultCard';
import { useIncidenceDraft } from './useIncidenceDraft';

const TABLET_MIN_ROW_COUNT = 6;
const INSTRUCTIONS =
  'Record readings at several angles. The slope of their line is the hidden index.';

export function MysteryMaterialScreen({
  navigation,
}: RootScreenProps<'MysteryMaterial'>): ReactElement {
  const { generateRandom } = useDependencies();
  const { isNarrow, isTablet } = useWindowLayout();
  const showToast = useToast();
  const draft = useIncidenceDraft();
  const [round, dispatch] = useReducer(reduceRound, null, () =>
    createRound(pickRandomMedium(null)),
  );
  const [openSheet, setOpenSheet] = useState<'answer' | 'newRound' | null>(null);
  const { medium, readings, answer } = round;
  const hasReadings = readings.length > 0;
  const minRowCount = isTablet && answer === null ? TABLET_MIN_ROW_COUNT : 0;
  const isRoundInProgress = hasReadings && answer === null;
  const leaveConfirmation = useLeaveConfirmation(isRoundInProgress);

  function pickRandomMedium(previousMaterialId: string | null): Medium {
    return getBuiltInMedium(pickMysteryMaterialId(generateRandom(), previousMaterialId));
  }

  function startRound(newMedium: Medium): void {
    dispatch({ type: 'started', medium: newMedium });
    showToast('A new material is hidden');
  }

  const newRoundButton = (
    <PillButton
      label={isNarrow ? 'New' : 'New round'}
      spokenLabel="New round"
      onPress={() => setOpenSheet('newRound')}
    />
  );
  return (
    <Screen title="Mystery material" actions={newRoundButton} onBack={navigation.goBack}>
      <SimulationLayout canvas={<MysteryCanvas round={round} draft={draft} />}>
        {answer !== null && (
          <ResultCard
            medium={medium}
            answer={answer}
            slope={fitSlope(readings)}
            onNextRound={() => setOpenSheet('newRound')}
          />
        )}
        <IncidenceField draft={draft} />
        {answer === null && (
          <Columns>
            <Button
              label={isNarrow ? 'My answer' : 'Enter my answer'}
              variant="secondary"
              onPress={() => setOpenSheet('answer')}
            />
            <RecordButton
              round={round}
              incidenceDeg={draft.committedValues.incidenceDeg}
              onRecord={reading => dispatch({ type: 'readingRecorded', reading })}
            />
          </Columns>
        )}
        {!hasReadings && answer === null && <Notice tone="info" message={INSTRUCTIONS} />}
        {(hasReadings || answer === null) && <ReadingsChart readings={readings} />}
        {(hasReadings || minRowCount > 0) && (
          <ReadingsTable
            readings={readings}
            minRowCount={minRowCount}
            onRemove={reading => dispatch({ type: 'readingRemoved', reading })}
          />
        )}
      </SimulationLayout>
      <AnswerSheet
        isVisible={openSheet === 'answer'}
        readings={readings}
        onSubmit={refractiveIndex => dispatch({ type: 'answered', refractiveIndex })}
        onClose={() => setOpenSheet(null)}
      />
      <NewRoundSheets
        isMenuOpen={openSheet === 'newRound'}
        needsConfirmation={isRoundInProgress}
        pickRandomMedium={() => pickRandomMedium(medium.materialId)}
        onStart={startRound}
        onCloseMenu={() => setOpenSheet(null)}
      />
      <DiscardReadingsSheet {...leaveConfirmation} />
    </Screen>
  );
}
