import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../component/controls/Touchable';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectPracticeProgress } from '../../store/records/practiceProgressSlice';
import type { PracticeProgress } from '../../types/records';
import { FORMULAS } from '../../utils/formulas/formulas';
import { describeScore } from '../../utils/practice/practiceRound';
import type { PracticeTopic } from '../../utils/practice/practiceTopics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PresetThumbnail, ROW_THUMBNAIL_SIZE } from '../shared/PresetThumbnail';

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
  const styles = useStyles();
  const navigation = useAppNavigation();
  const progress = useAppSelector(state =>
    selectPracticeProgress(state).find(entry => entry.topicId === topic.id),
  );
  const { name, description } = FORMULAS[topic.id];
  const detail = progress === undefined ? description : describeScore(progress);
  return (
    <Touchable
      aria-label={`${name}. ${detail}`}
      accessibilityHint="Opens a round of five problems"
      testID={`practice-topic-${topic.id}`}
      onPress={() => navigation.navigate('PracticeRound', { topicId: topic.id })}
      style={styles.row}
    >
      <PresetThumbnail preset={topic.artwork} {...ROW_THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="footnote" color="textMuted">
          {detail}
        </AppText>
        {progress !== undefined && <ScoreBar {...progress} />}
      </View>
      <Icon name="chevron-right" color="textMuted" size={20} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  bar: {
    height: 4,
    flexDirection: 'row',
    marginTop: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  barFill: { borderRadius: RADII.pill, backgroundColor: colors.success },
}));
