import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../component/controls/Touchable';
import { ThumbnailRow } from '../../component/layout/ThumbnailRow';
import { Icon } from '../../component/text/Icon';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectPracticeProgress } from '../../store/records/practiceProgressSlice';
import type { PracticeTopic } from '../../types/practice';
import type { PracticeProgress } from '../../types/records';
import { describeScore } from '../../utils/practice/practiceRound';
import { ArtworkThumbnail, ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { useAppNavigation } from '../shared/useAppNavigation';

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
        {progress !== undefined && <ScoreBar {...progress} />}
      </ThumbnailRow>
    </Touchable>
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
