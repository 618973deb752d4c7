import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../component/controls/ActionRow';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SectionHeading } from '../../component/text/SectionHeading';
import { useAppSelector } from '../../store/hooks';
import { selectPracticeRounds } from '../../store/inputs/practiceRoundsSlice';
import type { SimulationPreset } from '../../types/lesson';
import { describePosition, isInProgress } from '../../utils/practice/practiceRound';
import { findTopic, getRoundTitle, PRACTICE_TOPICS } from '../../utils/practice/practiceTopics';
import { useAppNavigation } from '../shared/useAppNavigation';
import { NextStepCard } from '../shared/NextStepCard';
import { TopicRow } from './TopicRow';

const MIXED_ARTWORK: SimulationPreset = {
  kind: 'simulation',
  simulationId: 'prism',
  values: { apexDeg: 45, entryDeg: 38 },
  materialIds: { material: 'sf11-glass' },
};
const MIXED_DESCRIPTION = 'Five problems on five topics';

export function PracticeSection(): ReactElement {
  const navigation = useAppNavigation();
  const unfinishedRound = useAppSelector(state => selectPracticeRounds(state).find(isInProgress));
  // The card offers the round in progress, or else a mixed round.
  const featuredTopicId = unfinishedRound?.topicId ?? null;

  return (
    <ScrollPage>
      <NextStepCard
        artwork={findTopic(featuredTopicId)?.artwork ?? MIXED_ARTWORK}
        overline={
          unfinishedRound === undefined ? MIXED_DESCRIPTION : describePosition(unfinishedRound)
        }
        title={getRoundTitle(featuredTopicId)}
        actionLabel={unfinishedRound === undefined ? 'Start' : 'Continue'}
        onPress={() => navigation.navigate('PracticeRound', { topicId: featuredTopicId })}
      />
      <Card padding="rows">
        {featuredTopicId !== null && (
          <>
            <ActionRow
              icon="shuffle-variant"
              label={getRoundTitle(null)}
              description={MIXED_DESCRIPTION}
              onPress={() => navigation.navigate('PracticeRound', { topicId: null })}
            />
            <Divider />
          </>
        )}
        <ActionRow
          icon="help-rhombus-outline"
          label="Mystery material"
          description="Take readings and name the sample"
          onPress={() => navigation.navigate('MysteryMaterial')}
        />
      </Card>
      <View>
        <SectionHeading title="Topics" detail="Five problems a round" />
        {PRACTICE_TOPICS.map((topic, index) => (
          <Fragment key={topic.id}>
            {index > 0 && <Divider />}
            <TopicRow topic={topic} />
          </Fragment>
        ))}
      </View>
    </ScrollPage>
  );
}
