import type { ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowCard } from '../../component/layout/RowList';
import type { Lesson } from '../../types/lesson';
import { findTopic } from '../../utils/practice/practiceTopics';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useOpenCalculator } from '../shared/useOpenCalculator';

/** Leads from a lesson to its worked example in the Calculator, and to its Practice topics. */
export function FollowUpCard({ lesson }: { lesson: Lesson }): ReactElement {
  const navigation = useAppNavigation();
  const openCalculator = useOpenCalculator();
  const { calculatorExample, practiceTopicIds } = lesson;
  const topics = practiceTopicIds.flatMap(topicId => findTopic(topicId) ?? []);
  return (
    <RowCard>
      {calculatorExample !== undefined && (
        <ActionRow
          icon="calculator-variant-outline"
          label="Open in Calculator"
          description="The worked example, step by step"
          onPress={() => openCalculator(calculatorExample)}
        />
      )}
      {topics.map(topic => (
        <ActionRow
          key={topic.id}
          icon="pencil-outline"
          label={`Practise: ${topic.name}`}
          description={topic.summary}
          onPress={() => navigation.navigate('PracticeRound', { topicId: topic.id })}
        />
      ))}
    </RowCard>
  );
}
