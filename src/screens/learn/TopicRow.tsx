import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../component/controls/Touchable';
import { ProgressBar } from '../../component/layout/ProgressBar';
import { ThumbnailRow } from '../../component/layout/ThumbnailRow';
import { Icon } from '../../component/text/Icon';
import { useAppSelector } from '../../store/hooks';
import { selectPracticeProgress } from '../../store/records/practiceProgressSlice';
import type { PracticeTopic } from '../../types/practice';
import { describeScore } from '../../utils/practice/practiceRound';
import { ArtworkThumbnail, ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { useAppNavigation } from '../shared/useAppNavigation';

export const TopicRow = memo(function TopicRow({ topic }: { topic: PracticeTopic }): ReactElement {
  const navigation = useAppNavigation();
  const progress = useAppSelector(state =>
    selectPracticeProgress(state).find(entry => entry.topicId === topic.id),
  );
  const { name } = topic;
  const detail = progress === undefined ? topic.summary : describeScore(progress);
  return (
    <Touchable
      aria-label={`${name}. ${detail}`}
      accessibilityHint="Opens a round of five problems"
      testID={`practice-topic-${topic.id}`}
      onPress={() => navigation.navigate('PracticeRound', { topicId: topic.id })}
    >
      <ThumbnailRow
        thumbnail={<ArtworkThumbnail artwork={topic.artwork} {...ROW_THUMBNAIL_SIZE} />}
        title={name}
        details={[detail]}
        accessory={<Icon name="chevron-right" color="textMuted" size={20} />}
      >
        {progress !== undefined && (
          <View style={styles.score}>
            <ProgressBar
              fraction={progress.correctCount / Math.max(1, progress.answerCount)}
              color="success"
            />
          </View>
        )}
      </ThumbnailRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  score: { width: 140 },
});
