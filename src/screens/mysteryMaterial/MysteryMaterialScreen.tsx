import { useEffect, useState, type ReactElement } from 'react';
import { PillButton } from '../../component/controls/PillButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { useToast } from '../../component/overlays/ToastProvider';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  mysteryRoundChanged,
  mysteryRoundStarted,
  selectMystery,
} from '../../store/inputs/mysterySlice';
import type { Medium } from '../../types/material';
import { pickMysteryMaterialId } from '../../utils/practical/mystery/mysteryRound';
import { useDependencies } from '../shared/DependenciesContext';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { AnswerSheet } from './AnswerSheet';
import { MysteryCodeButton } from './MysteryCodeButton';
import { MysteryRoundView } from './MysteryRoundView';
import { NewRoundSheets } from './NewRoundSheets';

export function MysteryMaterialScreen({
  navigation,
}: RootScreenProps<'MysteryMaterial'>): ReactElement {
  const { generateRandom } = useDependencies();
  const { isNarrow } = useWindowLayout();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { round, roundCount, isAssisted } = useAppSelector(selectMystery);
  const [openSheet, setOpenSheet] = useState<'answer' | 'newRound' | null>(null);

  function pickRandomMedium(): Medium {
    return getBuiltInMedium(
      pickMysteryMaterialId(generateRandom(), round?.medium.materialId ?? null),
    );
  }

  function startRound(medium: Medium): void {
    dispatch(mysteryRoundStarted(medium));
    showToast('A new material is hidden');
  }

  useEffect(() => {
    if (round === null) {
      dispatch(mysteryRoundStarted(pickRandomMedium()));
    }
  });

  const headerButtons = (
    <>
      {round !== null && <MysteryCodeButton medium={round.medium} />}
      <PillButton
        label={isNarrow ? 'New' : 'New round'}
        spokenLabel="New round"
        onPress={() => setOpenSheet('newRound')}
      />
    </>
  );
  return (
    <Screen title="Mystery material" actions={headerButtons} onBack={navigation.goBack}>
      {round !== null && (
        // The key clears the undo history for a new round, and scrolls the result into view.
        <MysteryRoundView
          key={`${roundCount}:${round.answer}`}
          round={round}
          isAssisted={isAssisted}
          onEnterAnswer={() => setOpenSheet('answer')}
          onNextRound={() => startRound(pickRandomMedium())}
        />
      )}
      <AnswerSheet
        isVisible={openSheet === 'answer'}
        readings={round?.readings ?? []}
        onSubmit={answer => {
          dispatch(mysteryRoundChanged({ answer }));
          setOpenSheet(null);
        }}
        onClose={() => setOpenSheet(null)}
      />
      <NewRoundSheets
        isMenuOpen={openSheet === 'newRound'}
        pickRandomMedium={pickRandomMedium}
        onStart={startRound}
        onCloseMenu={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
