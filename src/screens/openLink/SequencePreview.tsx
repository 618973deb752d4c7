import type { ReactElement } from 'react';
import { RowCard } from '../../component/layout/RowList';
import { SectionHeading } from '../../component/text/SectionHeading';
import type { CustomMaterial } from '../../types/material';
import type { Sequence } from '../../types/records';
import { formatCount, isolateText } from '../../utils/text/text';
import { SetupPreview } from './RecordPreview';

interface SequencePreviewProps {
  sequence: Sequence;
  sharedMaterials: CustomMaterial[];
}

/** Lists every step of `sequence`. */
export function SequencePreview({ sequence, sharedMaterials }: SequencePreviewProps): ReactElement {
  return (
    <>
      <SectionHeading title={sequence.name} detail={formatCount(sequence.steps.length, 'step')} />
      <RowCard>
        {sequence.steps.map(({ id, name, caption, setup }, index) => (
          <SetupPreview
            key={id}
            record={{ ...setup, name: `${index + 1}. ${isolateText(name)}`, caption }}
            sharedMaterials={sharedMaterials}
          />
        ))}
      </RowCard>
    </>
  );
}
