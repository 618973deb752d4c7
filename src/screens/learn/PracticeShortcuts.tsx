import type { ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowCard } from '../../component/layout/RowList';
import { useAppSelector } from '../../store/hooks';
import {
  selectMissedTemplateIds,
  selectRoundInProgress,
} from '../../store/inputs/practiceRoundsSlice';
import { describePosition } from '../../utils/practice/practiceRound';
import {
  findTopic,
  getRoundTitle,
  MIXED_TOPIC_ID,
  REVIEW_TOPIC_ID,
} from '../../utils/practice/practiceTopics';
import { MIXED_ARTWORK } from '../../utils/practice/topics/topicArtwork';
import { formatCount } from '../../utils/text/text';
import { NextStepCard } from '../shared/NextStepCard';
import { useAppNavigation } from '../shared/useAppNavigation';

const MIXED_DESCRIPTION = 'Five problems on five topics';

/** The round in progress, or else a mixed round, and the activities that have no single topic. */
export function PracticeShortcuts(): ReactElement {
  const navigation = useAppNavigation();
  // These two select no response, which changes with every key typed in the round above this screen.
  const featuredRound = useAppSelector(state => selectRoundInProgress(state)?.definition);
  const featuredIndex = useAppSelector(state => selectRoundInProgress(state)?.currentIndex);
  const featuredTopicId = featuredRound?.topicId ?? MIXED_TOPIC_ID;
  const missedCount = useAppSelector(state => selectMissedTemplateIds(state).length);

  function openRound(topicId: string, seed?: number): void {
    navigation.navigate('PracticeRound', { topicId, seed });
  }

  return (
    <>
      <NextStepCard
        artwork={findTopic(featuredTopicId)?.artwork ?? MIXED_ARTWORK}
        overline={featuredIndex === undefined ? MIXED_DESCRIPTION : describePosition(featuredIndex)}
        title={getRoundTitle(featuredTopicId)}
        actionLabel={featuredRound === undefined ? 'Start' : 'Continue'}
        onPress={() => openRound(featuredTopicId, featuredRound?.seed)}
      />
      <RowCard>
        {featuredTopicId !== MIXED_TOPIC_ID && (
          <ActionRow
            icon="shuffle-variant"
            label={getRoundTitle(MIXED_TOPIC_ID)}
            description={MIXED_DESCRIPTION}
            onPress={() => openRound(MIXED_TOPIC_ID)}
          />
        )}
        {missedCount > 0 && (
          <ActionRow
            icon="restore"
            label={getRoundTitle(REVIEW_TOPIC_ID)}
            description={`${formatCount(missedCount, 'kind')} of problem to try again`}
            onPress={() => openRound(REVIEW_TOPIC_ID)}
          />
        )}
        <ActionRow
          icon="help-rhombus-outline"
          label="Mystery material"
          description="Take readings and name the sample"
          onPress={() => navigation.navigate('MysteryMaterial')}
        />
        <ActionRow
          icon="link-variant"
          label="Open a link or code"
          description="Get the same problems as your class"
          onPress={() => navigation.navigate('OpenLink')}
        />
      </RowCard>
    </>
  );
}
