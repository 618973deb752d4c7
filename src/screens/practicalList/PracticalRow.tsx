import { memo, type ReactElement } from 'react';
import { IconButton } from '../../component/controls/IconButton';
import type { Practical } from '../../types/practical';
import { createIndexMedium } from '../../utils/materials/media';
import { AIR_INDEX } from '../../utils/optics/snell';
import { analyzeReadings } from '../../utils/practical/analyzeReadings';
import { formatIndexResult } from '../../utils/practical/resultText';
import { boundarySimulation } from '../../utils/simulations/boundary/boundarySimulation';
import { formatCount } from '../../utils/text/text';
import { RecordRow } from '../shared/setupList/RecordRow';
import { NotSavedMark, useNotSavedSuffix } from '../shared/storage/NotSavedMark';
import { useRecordDate } from '../shared/useRecordDate';

interface PracticalRowProps {
  practical: Practical;
  onOpen(practicalId: string): void;
  onDelete(practical: Practical): void;
}

export const PracticalRow = memo(function PracticalRow({
  practical,
  onOpen,
  onDelete,
}: PracticalRowProps): ReactElement {
  const { id, name, readings, method, createdAt } = practical;
  const date = useRecordDate(createdAt);
  const notSavedSuffix = useNotSavedSuffix('practicals', id);
  const { result } = analyzeReadings(readings, method);
  const resultText = result === null ? 'No result yet' : `n = ${formatIndexResult(result)}`;
  const countText = formatCount(readings.length, 'reading');
  const details = [resultText, `${countText} · ${date}`];
  const drawnIndex = Math.max(AIR_INDEX, result?.refractiveIndex ?? AIR_INDEX);
  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${name}`}
      color="textMuted"
      onPress={() => onDelete(practical)}
    />
  );
  return (
    <RecordRow
      aria-label={[name, resultText, countText, date].join(', ') + notSavedSuffix}
      simulation={boundarySimulation.createSimulation({
        media: { bottom: createIndexMedium(drawnIndex) },
      })}
      title={name}
      details={details}
      buttons={deleteButton}
      onPress={() => onOpen(id)}
    >
      <NotSavedMark collectionName="practicals" recordId={id} />
    </RecordRow>
  );
});
