import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../component/controls/Button';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppDispatch } from '../../store/hooks';
import { CALCULATOR_TARGET_ID, taskStarted } from '../../store/inputs/lessonTaskSlice';
import type { Lesson } from '../../types/lesson';
import type { LessonParams } from '../../types/navigation';
import { resolvePreset } from '../../utils/lessons/resolvePreset';
import { useOpenCalculator } from '../shared/useOpenCalculator';
import { useOpenSimulation } from '../shared/useOpenSimulation';
import { Callout } from './Callout';
import { useMarkLessonRead } from './useMarkLessonRead';

interface TryItSectionProps {
  lesson: Lesson;
  /** Returns the parameters that reopen the lesson as it is now. */
  getReturnParams(): LessonParams;
}

export function TryItSection({
  lesson: { id: lessonId, tryIt },
  getReturnParams,
}: TryItSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const markLessonRead = useMarkLessonRead(lessonId);
  const openCalculator = useOpenCalculator();
  const openSimulation = useOpenSimulation();

  function startTask(): void {
    markLessonRead();
    if (tryIt.screen === 'Calculator') {
      openCalculator(tryIt.preset);
    } else {
      openSimulation(resolvePreset(tryIt.preset, getBuiltInMedium));
    }
    const targetId =
      tryIt.screen === 'Calculator' ? CALCULATOR_TARGET_ID : tryIt.preset.simulationId;
    dispatch(taskStarted({ ...getReturnParams(), targetId }));
  }

  return (
    <Callout kind="tryIt">
      <AppText variant="reading" style={styles.prompt}>
        {tryIt.prompt} {tryIt.task}
      </AppText>
      <Button label="Try it" trailingIcon="arrow-right" onPress={startTask} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: SPACING.sm },
});
