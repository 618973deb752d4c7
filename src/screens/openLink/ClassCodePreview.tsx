import type { ReactElement } from 'react';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Notice } from '../../component/text/Notice';
import type { ClassCodeContent } from '../../types/classCode';
import type { Artwork } from '../../types/lesson';
import { findTopic, getRoundTitle } from '../../utils/practice/practiceTopics';
import { useDiscardsReadings, useOpenClassCode } from '../shared/classCodes/useOpenClassCode';
import { NextStepCard } from '../shared/NextStepCard';
import { useAppNavigation } from '../shared/useAppNavigation';

/** For a round without a topic. It does not depend on the code, so it reveals no material. */
const DEFAULT_ARTWORK: Artwork = { kind: 'illustration', illustrationId: 'rayFan' };

const DISCARD_WARNING = 'Starting discards the readings of your unfinished Mystery material.';

export function ClassCodePreview({ content }: { content: ClassCodeContent }): ReactElement {
  const navigation = useAppNavigation();
  const openClassCode = useOpenClassCode();
  const title = content.kind === 'practice' ? getRoundTitle(content.topicId) : 'Mystery material';
  const topic = content.kind === 'practice' ? findTopic(content.topicId) : undefined;
  const subject = content.kind === 'practice' ? 'five problems' : 'hidden material';
  const discardsReadings = useDiscardsReadings(content);
  useAnnouncement(discardsReadings ? `${title}. ${DISCARD_WARNING}` : title);

  function startRound(): void {
    navigation.goBack();
    openClassCode(content);
  }

  return (
    <>
      {discardsReadings && <Notice tone="warning" message={DISCARD_WARNING} />}
      <NextStepCard
        artwork={topic?.artwork ?? DEFAULT_ARTWORK}
        overline={`Your class’s ${subject}`}
        title={title}
        actionLabel="Start"
        testID="link-confirm"
        onPress={startRound}
      />
    </>
  );
}
