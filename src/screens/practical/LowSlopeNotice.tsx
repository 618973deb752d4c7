import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { Columns } from '../../component/layout/Columns';
import { Notice } from '../../component/text/Notice';

interface LowSlopeNoticeProps {
  onSwapColumns(): void;
  onOpenMethod(): void;
}

export function LowSlopeNotice({ onSwapColumns, onOpenMethod }: LowSlopeNoticeProps): ReactElement {
  return (
    <>
      <Notice
        tone="warning"
        title="The slope is below 1"
        message="Check the direction of the light, and that the columns are the right way round."
      />
      <Columns>
        <Button label="Swap columns" variant="secondary" onPress={onSwapColumns} />
        <Button label="Set direction" variant="secondary" onPress={onOpenMethod} />
      </Columns>
    </>
  );
}
