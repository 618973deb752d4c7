import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

/** An inline error, which is also announced to screen readers. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="footnote" color="danger" role="alert">
      {message}
    </AppText>
  );
}
