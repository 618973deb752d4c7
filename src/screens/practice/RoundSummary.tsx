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
import type { RoundEntry } from '../../types/practice';
import { formatAnswer } from '../../utils/practice/gradeAnswer';
import { describeScore } from '../../utils/practice/practiceRound';
import { OUTCOME_STYLES } from './outcomeStyles';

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
        <AppText variant="footnote" color="textMuted" numberOfLines={2}>
          {problem.question}
        </AppText>
      </View>
    </View>
  );
}

interface RoundSummaryProps {
  entries: readonly RoundEntry[];
  onRestart(): void;
  onClose(): void;
}

export function RoundSummary({ entries, onRestart, onClose }: RoundSummaryProps): ReactElement {
  const correctCount = entries.filter(entry => entry.outcome === 'correct').length;
  const score = describeScore({ correctCount, answerCount: entries.length });
  const title = correctCount === entries.length ? 'Full marks' : 'Round complete';
  useAnnouncement(`${title}. ${score}`);
  return (
    <ScrollPage>
      <View style={styles.heading}>
        <AppText variant="titleLarge" role="heading">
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
      <Columns>
        <Button label="Done" variant="secondary" onPress={onClose} />
        <Button label="New round" onPress={onRestart} />
      </Columns>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  rowText: { flex: 1, gap: SPACING.xs },
  rowHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
