import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ActionRow } from '../../component/controls/ActionRow';
import { Button } from '../../component/controls/Button';
import { IconButton } from '../../component/controls/IconButton';
import { Card } from '../../component/layout/Card';
import { Columns } from '../../component/layout/Columns';
import { Screen } from '../../component/layout/Screen';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppDispatch } from '../../store/hooks';
import { practicalSaved } from '../../store/records/practicalsSlice';
import type { Medium } from '../../types/material';
import type { Practical } from '../../types/practical';
import { analyzeReadings } from '../../utils/practical/analyzeReadings';
import {
  MAX_READING_COUNT,
  READING_LIMIT_MESSAGE,
  swapAngleColumns,
} from '../../utils/practical/practicals';
import { describeDirection } from '../../utils/practical/resultText';
import { ReadingsTable } from '../shared/readings/ReadingsTable';
import { useReadingsEditor } from '../shared/readings/useReadingsEditor';
import { ShareButton } from '../shared/sharing/ShareButton';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { useAppNavigation } from '../shared/useAppNavigation';
import { ComparisonCard } from './ComparisonCard';
import { DetailsSheet } from './DetailsSheet';
import { GraphCard } from './GraphCard';
import { LowSlopeNotice } from './LowSlopeNotice';
import { PasteSheet } from './PasteSheet';
import { PracticalLayout } from './PracticalLayout';
import { ResultStepsCard } from './ResultStepsCard';
import { SendTableButton } from './SendTableButton';
import { useCurrentPractical } from './useCurrentPractical';

function PracticalEditor({ practical }: { practical: Practical }): ReactElement {
  const { readings, method } = practical;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'details' | 'paste' | null>(null);
  const editor = useReadingsEditor(readings, nextReadings =>
    saveChanges({ readings: nextReadings }),
  );
  const analysis = useMemo(() => analyzeReadings(readings, method), [readings, method]);
  const { result } = analysis;
  // The report is rendered after the frame of the keystroke that changed it.
  const reportResult = useDeferredValue(result);
  const saveReference = useLatestCallback((referenceMedium: Medium) =>
    saveChanges({ referenceMedium }),
  );

  function saveChanges(changes: Partial<Practical>): void {
    dispatch(practicalSaved({ ...practical, ...changes }));
  }

  function focusBlankRow(): void {
    if (readings.length < MAX_READING_COUNT) {
      editor.rowActions.focusInput(readings.length, 'incidenceText');
    } else {
      showToast(READING_LIMIT_MESSAGE);
    }
  }

  const headerButtons = (
    <>
      <IconButton
        icon="format-list-bulleted"
        label="My practicals"
        onPress={() => navigation.navigate('PracticalList')}
      />
      <ShareButton name={practical.name} records={{ practicals: [practical] }}>
        <SendTableButton practical={practical} />
      </ShareButton>
    </>
  );
  const table = (
    <>
      <StorageStatusCard collectionName="practicals" />
      <LowSlopeNotice
        isSlopeLow={result !== null && result.fit.slope < 1}
        onSwapColumns={() => editor.replaceReadings(swapAngleColumns(readings))}
        onOpenMethod={() => setOpenSheet('details')}
      />
      <ReadingsTable editor={editor} analysis={analysis} />
      <Card padding="rows">
        <ActionRow
          icon="pencil-outline"
          label="Name and method"
          description={`${describeDirection(method)}, with angles from the ${method.angleReference}`}
          onPress={() => setOpenSheet('details')}
        />
      </Card>
    </>
  );
  const report = reportResult !== null && (
    <>
      <ComparisonCard
        result={reportResult}
        referenceMedium={practical.referenceMedium}
        onPick={saveReference}
      />
      <ResultStepsCard result={reportResult} method={method} />
    </>
  );
  const buttons = (
    <Columns>
      <Button
        label="Paste a table"
        variant="secondary"
        testID="practical-paste"
        onPress={() => setOpenSheet('paste')}
      />
      <Button label="Add reading" onPress={focusBlankRow} />
    </Columns>
  );

  return (
    <Screen title={practical.name} actions={headerButtons} onBack={navigation.goBack}>
      <PracticalLayout
        graph={<GraphCard analysis={analysis} />}
        table={table}
        report={report}
        buttons={buttons}
      />
      <DetailsSheet
        isVisible={openSheet === 'details'}
        practical={practical}
        onChange={saveChanges}
        onClose={() => setOpenSheet(null)}
      />
      <PasteSheet
        isVisible={openSheet === 'paste'}
        method={method}
        availableCount={MAX_READING_COUNT - readings.length}
        onAdd={addedReadings => editor.replaceReadings([...readings, ...addedReadings])}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

export function PracticalScreen(): ReactElement {
  const practical = useCurrentPractical();
  // The key gives each practical its own undo history.
  return <PracticalEditor key={practical.id} practical={practical} />;
}
