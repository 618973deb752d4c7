import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../component/controls/IconButton';
import { Touchable } from '../../component/controls/Touchable';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { SPACING } from '../../component/theme/tokens';
import type { SequenceStep } from '../../types/records';
import { formatSpokenSummary } from '../../utils/records/setupSummary';
import { isolateText } from '../../utils/text/text';
import { RecordRow } from '../shared/setupList/RecordRow';
import { useSetupSummary } from '../shared/useSetupSummary';
import type { StepSheetName } from './StepSheets';

interface StepCardProps {
  step: SequenceStep;
  index: number;
  isLast: boolean;
  onOpenSheet(step: SequenceStep, sheetName: StepSheetName): void;
  onMove(step: SequenceStep, toIndex: number): void;
}

export const StepCard = memo(function StepCard({
  step,
  index,
  isLast,
  onOpenSheet,
  onMove,
}: StepCardProps): ReactElement {
  const { simulation, summary } = useSetupSummary(step.setup);
  const stepNumber = index + 1;
  const hasCaption = step.caption !== '';
  const hidesAnswers = simulation.inputs.values.answerMode !== 'all';
  const spokenCaption = `${hasCaption ? step.caption : 'no caption'}${hidesAnswers ? ', answers hidden' : ''}`;

  const moveButtons = (
    <View>
      <IconButton
        icon="chevron-up"
        label={`Move step ${stepNumber} up`}
        color="textMuted"
        disabled={index === 0}
        onPress={() => onMove(step, index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move step ${stepNumber} down`}
        color="textMuted"
        disabled={isLast}
        onPress={() => onMove(step, index + 1)}
      />
    </View>
  );
  return (
    <Card padding="none" style={styles.card}>
      <RecordRow
        simulation={simulation}
        title={`${stepNumber}. ${isolateText(step.name)}`}
        details={[summary]}
        aria-label={`Step ${stepNumber}, ${step.name}, ${formatSpokenSummary(summary)}`}
        accessibilityHint="Opens the options for this step"
        buttons={moveButtons}
        onPress={() => onOpenSheet(step, 'menu')}
      />
      <Touchable
        aria-label={`Caption and answers of step ${stepNumber}: ${spokenCaption}`}
        onPress={() => onOpenSheet(step, 'edit')}
        style={styles.caption}
      >
        <View style={styles.captionText}>
          <AppText color={hasCaption ? 'text' : 'textMuted'}>
            {hasCaption ? step.caption : 'Add a caption'}
          </AppText>
          {hidesAnswers && (
            <AppText variant="footnoteStrong" color="accentText">
              Answers hidden
            </AppText>
          )}
        </View>
        <Icon name="pencil-outline" color="accentText" size={20} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  captionText: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
});
