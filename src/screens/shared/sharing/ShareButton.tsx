import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../component/controls/IconButton';
import { ShareSheet, type ShareContentProps } from './ShareSheet';

interface ShareButtonProps extends ShareContentProps {
  /** The accessible name. */
  label?: string;
}

/** A button with the sheet that it opens. */
export function ShareButton({ label = 'Share', ...contentProps }: ShareButtonProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon="export-variant" label={label} onPress={() => setIsVisible(true)} />
      <ShareSheet {...contentProps} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
