import type { ReactElement } from 'react';
import { Button } from '../../../component/controls/Button';
import { Sheet } from '../../../component/overlays/Sheet';
import { AppText } from '../../../component/text/AppText';
import { MAX_SETUP_COUNT } from '../../../utils/records/recordLimits';
import { useAppNavigation } from '../useAppNavigation';

interface SetupLimitSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function SetupLimitSheet({ isVisible, onClose }: SetupLimitSheetProps): ReactElement {
  const navigation = useAppNavigation();

  function openSavedSetups(): void {
    onClose();
    navigation.navigate('SavedSetups');
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Your list is full"
      footer={<Button label="Open saved set-ups" onPress={openSavedSetups} />}
      onClose={onClose}
    >
      <AppText color="textMuted">
        You can keep up to {MAX_SETUP_COUNT} set-ups. Delete one to save another.
      </AppText>
    </Sheet>
  );
}
