import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../component/controls/IconButton';
import { Touchable } from '../../component/controls/Touchable';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLessonTask, taskClosed, type LessonTask } from '../../store/inputs/lessonTaskSlice';
import { getLessons } from '../../store/lessonSelectors';
import { useAppNavigation } from './useAppNavigation';
import { useOpenTab } from './useOpenTab';

/** The task that a lesson's "Try it" has set for `targetId`, and the way back to that lesson. */
export const LessonTaskBar = memo(function LessonTaskBar({
  targetId,
}: {
  targetId: string;
}): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const task = useAppSelector(state => selectLessonTask(state, targetId));
  const lesson = task && getLessons().find(({ id }) => id === task.lessonId);
  if (!task || !lesson) {
    return null;
  }

  function returnToLesson({ lessonId, distanceFromEnd, figureValues }: LessonTask): void {
    // The lesson's Back button then leads to the list of lessons.
    openTab('Learn');
    navigation.navigate('Lesson', { lessonId, distanceFromEnd, figureValues });
    dispatch(taskClosed());
  }

  return (
    <View testID="lesson-task" style={styles.bar}>
      <Touchable
        aria-label="Back to the lesson"
        onPress={() => returnToLesson(task)}
        style={styles.backButton}
      >
        <Icon name="arrow-left" color="accentText" size={18} />
        <AppText variant="caption" color="accentText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Lesson
        </AppText>
      </Touchable>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        {lesson.tryIt.task}
      </AppText>
      <IconButton
        icon="close"
        label="Hide the task"
        color="textMuted"
        onPress={() => dispatch(taskClosed())}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.md,
    marginBottom: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.accentSurface,
  },
  backButton: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
  text: { flex: 1, alignSelf: 'center', paddingVertical: SPACING.xs },
}));
