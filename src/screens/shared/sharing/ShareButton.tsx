import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../component/controls/IconButton';
import { ShareSheet, type ShareContentProps } from './ShareSheet';

/** A header button with the sheet that it opens. */
export function ShareButton(contentProps: ShareContentProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon="export-variant" label="Share" onPress={() => setIsVisible(true)} />
      <ShareSheet {...contentProps} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
