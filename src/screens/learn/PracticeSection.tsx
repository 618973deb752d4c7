import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowList } from '../../component/layout/RowList';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SectionHeading } from '../../component/text/SectionHeading';
import { TOPIC_GROUPS } from '../../utils/practice/practiceTopics';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { PracticeShortcuts } from './PracticeShortcuts';
import { TopicRow } from './TopicRow';

export function PracticeSection(): ReactElement {
  return (
    <ScrollPage>
      <StorageStatusCard collectionName="practiceProgress" />
      <PracticeShortcuts />
      {Object.values(TOPIC_GROUPS).map(({ title, topics }) => (
        <View key={title}>
          <SectionHeading title={title} />
          <RowList>
            {topics.map(topic => (
              <TopicRow key={topic.id} topic={topic} />
            ))}
          </RowList>
        </View>
      ))}
    </ScrollPage>
  );
}
