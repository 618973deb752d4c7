import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../component/controls/Button';
import { Columns } from '../../component/layout/Columns';
import { Notice } from '../../component/text/Notice';

interface LowSlopeNoticeProps {
  isSlopeLow: boolean;
  onSwapColumns(): void;
  onOpenMethod(): void;
}

export function LowSlopeNotice({
  isSlopeLow,
  onSwapColumns,
  onOpenMethod,
}: LowSlopeNoticeProps): ReactElement | null {
  const isTyping = useKeyboardState(state => state.isVisible);
  const [isShown, setIsShown] = useState(isSlopeLow);
  // The notice is above the table, so a change during typing would move the focused cell.
  if (!isTyping && isShown !== isSlopeLow) {
    setIsShown(isSlopeLow);
  }
  if (!isShown) {
    return null;
  }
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
