import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../component/layout/Divider';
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
          <SectionHeading title={title} detail="Five problems a round" />
          {topics.map((topic, index) => (
            <Fragment key={topic.id}>
              {index > 0 && <Divider />}
              <TopicRow topic={topic} />
            </Fragment>
          ))}
        </View>
      ))}
    </ScrollPage>
  );
}
