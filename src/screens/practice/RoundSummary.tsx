import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Card } from '../../component/layout/Card';
import { Columns } from '../../component/layout/Columns';
import { Divider } from '../../component/layout/Divider';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { SPACING } from '../../component/theme/tokens';
import type { PracticeRound, RoundEntry } from '../../types/practice';
import { preventUnitBreaks } from '../../utils/text/text';
import { formatAnswer } from '../../utils/practice/gradeAnswer';
import { describeScore } from '../../utils/practice/practiceRound';
import { OutcomeIcons } from './OutcomeIcons';
import { OUTCOME_STYLES } from './outcomeStyles';
import { RoundFooter } from './RoundFooter';

function SummaryRow({ entry: { problem, outcome } }: { entry: RoundEntry }): ReactElement {
  const { label, icon, color } = OUTCOME_STYLES[outcome ?? 'open'];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.rowText}>
        <View style={styles.rowHeading}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="number" color="refractionAngle">
            {formatAnswer(problem)}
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
  onRestart(): void;
  onClose(): void;
}

export function RoundSummary({ round, onRestart, onClose }: RoundSummaryProps): ReactElement {
  const { entries } = round;
  const correctCount = entries.filter(entry => entry.outcome === 'correct').length;
  const score = describeScore({ correctCount, answerCount: entries.length });
  const title = correctCount === entries.length ? 'Full marks' : 'Round complete';
  useAnnouncement(`${title}. ${score}`);
  return (
    <>
      <ScrollPage>
        <View style={styles.heading}>
          <OutcomeIcons round={round} iconSize={40} />
          <AppText variant="titleLarge" role="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="reading" color="textMuted">
            {score}
          </AppText>
        </View>
        <Card padding="rows">
          {entries.map((entry, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <SummaryRow entry={entry} />
            </Fragment>
          ))}
        </Card>
      </ScrollPage>
      <RoundFooter>
        <Columns>
          <Button label="Done" variant="secondary" onPress={onClose} />
          <Button label="New round" onPress={onRestart} />
        </Columns>
      </RoundFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  rowText: { flex: 1, gap: SPACING.xs },
  rowHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
