import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { announceMessage } from '../../component/hooks/useAnnouncement';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { Notice } from '../../component/text/Notice';
import { useAppDispatch } from '../../store/hooks';
import { stepMoved } from '../../store/records/sequencesSlice';
import type { Sequence, SequenceStep } from '../../types/records';
import { MAX_STEP_COUNT } from '../../utils/records/recordLimits';
import { EmptyList } from '../shared/EmptyList';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { StepCard } from './StepCard';
import { StepSheets, type StepSheetName } from './StepSheets';

const LIMIT_MESSAGE = `A sequence holds up to ${MAX_STEP_COUNT} steps. Remove one to add another.`;

interface StepListProps {
  sequence: Sequence;
  onAdd(): void;
  onPresent(stepIndex: number): void;
}

export function StepList({
  sequence: { id, steps },
  onAdd,
  onPresent,
}: StepListProps): ReactElement {
  const dispatch = useAppDispatch();
  // The selection outlasts its sheet, which shows the step's name while it closes.
  const [selectedStep, setSelectedStep] = useState<SequenceStep | null>(null);
  const [openSheet, setOpenSheet] = useState<StepSheetName | null>(null);

  const openStepSheet = useLatestCallback((step: SequenceStep, sheetName: StepSheetName) => {
    setSelectedStep(step);
    setOpenSheet(sheetName);
  });

  const moveStep = useLatestCallback((step: SequenceStep, toIndex: number) => {
    dispatch(stepMoved({ id, stepId: step.id, toIndex }));
    announceMessage(`${step.name} is now step ${toIndex + 1}`);
  });

  return (
    <>
      <ScrollPage>
        <StorageStatusCard collectionName="sequences" />
        {steps.length >= MAX_STEP_COUNT && <Notice tone="info" message={LIMIT_MESSAGE} />}
        {steps.length === 0 && (
          <EmptyList
            illustrationId="rayFan"
            message="No steps yet. Add saved set-ups in the order that you will show them."
            actionLabel="Add set-ups"
            onAction={onAdd}
          />
        )}
        {steps.map((step, index) => (
          <StepCard
            key={step.id}
            step={step}
            index={index}
            isLast={index === steps.length - 1}
            onOpenSheet={openStepSheet}
            onMove={moveStep}
          />
        ))}
      </ScrollPage>
      {selectedStep !== null && (
        <StepSheets
          key={selectedStep.id}
          sequenceId={id}
          step={selectedStep}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
          onPresent={() => onPresent(steps.findIndex(step => step.id === selectedStep.id))}
        />
      )}
    </>
  );
}
