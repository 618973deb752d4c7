import { memo, type ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import type { PracticeTopic } from '../../types/practice';
import { useAppNavigation } from './useAppNavigation';

/** A row that opens a round of `topic`. */
export const PracticeLink = memo(function PracticeLink({
  topic,
}: {
  topic: PracticeTopic;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ActionRow
      icon="pencil-outline"
      label={`Practise: ${topic.name}`}
      description={topic.summary}
      onPress={() => navigation.navigate('PracticeRound', { topicId: topic.id })}
    />
  );
});
