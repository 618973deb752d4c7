import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../component/text/Icon';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectPracticeProgress } from '../../store/records/practiceProgressSlice';
import type { PracticeTopic } from '../../types/practice';
import type { PracticeProgress } from '../../types/records';
import { describeScore } from '../../utils/practice/practiceRound';
import { useAppNavigation } from '../shared/useAppNavigation';
import { ThumbnailRow } from '../shared/ThumbnailRow';

function ScoreBar({ correctCount, answerCount }: PracticeProgress): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[styles.barFill, { flex: correctCount }]} />
      <View style={{ flex: answerCount - correctCount }} />
    </View>
  );
}

export const TopicRow = memo(function TopicRow({ topic }: { topic: PracticeTopic }): ReactElement {
  const navigation = useAppNavigation();
  const progress = useAppSelector(state =>
    selectPracticeProgress(state).find(entry => entry.topicId === topic.id),
  );
  const { name } = topic;
  const detail = progress === undefined ? topic.summary : describeScore(progress);
  return (
    <ThumbnailRow
      artwork={topic.artwork}
      title={name}
      subtitle={detail}
      accessory={<Icon name="chevron-right" color="textMuted" size={20} />}
      aria-label={`${name}. ${detail}`}
      accessibilityHint="Opens a round of five problems"
      testID={`practice-topic-${topic.id}`}
      onPress={() => navigation.navigate('PracticeRound', { topicId: topic.id })}
    >
      {progress !== undefined && <ScoreBar {...progress} />}
    </ThumbnailRow>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    height: 4,
    flexDirection: 'row',
    marginTop: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  barFill: { borderRadius: RADII.pill, backgroundColor: colors.success },
}));
