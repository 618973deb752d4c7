import type { ReactElement } from 'react';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { Notice } from '../../../component/text/Notice';
import type { ClassCodeContent } from '../../../types/classCode';
import { useDiscardsReadings } from './useOpenClassCode';

const MESSAGE = 'Opening this code discards the readings of your unfinished Mystery material.';

/** Renders nothing when opening `content` discards nothing. */
export function ReadingsWarning({ content }: { content: ClassCodeContent }): ReactElement | null {
  const discardsReadings = useDiscardsReadings(content);
  useAnnouncement(discardsReadings ? MESSAGE : null);
  return discardsReadings ? <Notice tone="warning" message={MESSAGE} /> : null;
}
