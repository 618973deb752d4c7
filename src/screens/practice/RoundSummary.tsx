import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Columns } from '../../component/layout/Columns';
import { PageFooter } from '../../component/layout/PageFooter';
import { RowCard } from '../../component/layout/RowList';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { SPACED_ROW_STYLE, SPACING } from '../../component/theme/tokens';
import type { PracticeProblem } from '../../types/practice';
import type { PracticeRound, ProblemOutcome } from '../../types/practiceRound';
import { describeScore } from '../../utils/practice/practiceRound';
import { expandUnits } from '../../utils/text/speech';
import { preventUnitBreaks } from '../../utils/text/text';
import { OutcomeIcons } from './OutcomeIcons';
import { OUTCOME_STYLES } from './outcomeStyles';

interface SummaryRowProps {
  problem: PracticeProblem;
  outcome?: ProblemOutcome | null;
}

function SummaryRow({ problem, outcome }: SummaryRowProps): ReactElement {
  const { label, icon, color } = OUTCOME_STYLES[outcome ?? 'open'];
  return (
    <View
      accessible
      aria-label={expandUnits(`${label}. ${problem.question} Answer: ${problem.answerText}`)}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <View style={styles.rowText}>
        <View style={SPACED_ROW_STYLE}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="number" color="refractionAngle" style={styles.answer}>
            {preventUnitBreaks(problem.answerText)}
          </AppText>
        </View>
        <AppText variant="footnote" color="textMuted">
          {preventUnitBreaks(problem.question)}
        </AppText>
      </View>
    </View>
  );
}

interface RoundSummaryProps {
  round: PracticeRound;
  problems: readonly PracticeProblem[];
  /** Absent when there is nothing from which to make another round. */
  onRestart?(): void;
  onClose(): void;
}

export function RoundSummary({
  round,
  problems,
  onRestart,
  onClose,
}: RoundSummaryProps): ReactElement {
  const { isShort } = useWindowLayout();
  const correctCount = round.responses.filter(({ outcome }) => outcome === 'correct').length;
  const score = describeScore({ correctCount, answerCount: problems.length });
  const title = correctCount === problems.length ? 'Full marks' : 'Round complete';
  useAnnouncement(`${title}. ${score}`);
  return (
    <>
      <ScrollPage>
        <View style={[styles.heading, isShort && SPACED_ROW_STYLE]}>
          <OutcomeIcons round={round} iconSize={isShort ? 28 : 40} />
          <AppText variant="titleLarge" role="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="reading" color="textMuted">
            {score}
          </AppText>
        </View>
        <RowCard>
          {problems.map((problem, index) => (
            <SummaryRow key={index} problem={problem} outcome={round.responses[index]?.outcome} />
          ))}
        </RowCard>
      </ScrollPage>
      <PageFooter>
        <Columns>
          <Button label="Done" variant="secondary" onPress={onClose} />
          {onRestart && <Button label="New round" onPress={onRestart} />}
        </Columns>
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  title: { textAlign: 'center' },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  rowText: { flex: 1, gap: SPACING.xs },
  answer: { flexShrink: 1 },
});
