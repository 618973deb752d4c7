import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useReduceMotion } from '../../component/hooks/useReduceMotion';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { AppText } from '../../component/text/AppText';
import { Notice } from '../../component/text/Notice';
import { SPACING } from '../../component/theme/tokens';
import type { PracticeRound, RoundEntry } from '../../types/practice';
import { preventUnitBreaks } from '../../utils/text/text';
import { formatAnswer } from '../../utils/practice/gradeAnswer';
import { describePosition } from '../../utils/practice/practiceRound';
import { expandUnits } from '../../utils/text/speech';
import { AnswerForm } from './AnswerForm';
import { OutcomeIcons } from './OutcomeIcons';
import { QuestionCard } from './QuestionCard';
import { RoundFooter } from './RoundFooter';
import { useEntryActions } from './useEntryActions';
import { WorkedSolution } from './WorkedSolution';

function RoundProgress({ round }: { round: PracticeRound }): ReactElement {
  const position = describePosition(round);
  useAnnouncement(position);
  return (
    <View style={styles.progress}>
      <AppText variant="title" role="heading">
        {position}
      </AppText>
      <OutcomeIcons round={round} iconSize={18} />
    </View>
  );
}

function Verdict({ entry: { problem, outcome } }: { entry: RoundEntry }): ReactElement {
  const title = outcome === 'revealed' ? 'Solution' : 'Correct';
  const message = `The answer is ${formatAnswer(problem)}.`;
  useAnnouncement(expandUnits(`${title}. ${message}`));
  return (
    <Notice
      tone={outcome === 'revealed' ? 'info' : 'success'}
      title={title}
      message={preventUnitBreaks(message)}
    />
  );
}

interface ProblemPageProps {
  round: PracticeRound;
  /** The current entry of `round`. */
  entry: RoundEntry;
}

export function ProblemPage({ round, entry }: ProblemPageProps): ReactElement {
  const actions = useEntryActions(round.topicId, entry);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const reducesMotion = useReduceMotion();
  const { isShort, hasLargeText } = useWindowLayout();
  // In a short window the question has its own column, so that advice cannot scroll it away.
  const isSideBySide = isShort && !hasLargeText;
  const isLast = round.currentIndex === round.entries.length - 1;
  const isOpen = entry.outcome === null;
  useEffect(() => {
    // The verdict is at the top of its column, which advice may have scrolled.
    if (isSideBySide && !isOpen) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isSideBySide, isOpen]);
  const question = (
    <>
      <RoundProgress round={round} />
      <QuestionCard problem={entry.problem} />
    </>
  );

  return (
    <View style={styles.columns}>
      {isSideBySide && (
        <View style={styles.questionColumn}>
          <ScrollPage enabled={false} contentContainerStyle={styles.questionContent}>
            {question}
          </ScrollPage>
        </View>
      )}
      <View style={styles.answerColumn}>
        <ScrollPage ref={scrollRef}>
          {!isSideBySide && question}
          {isOpen ? (
            <AnswerForm
              entry={entry}
              actions={actions}
              onAdviceLayout={() => scrollRef.current?.scrollToEnd({ animated: !reducesMotion })}
            />
          ) : (
            <>
              <Verdict entry={entry} />
              <WorkedSolution problem={entry.problem} />
            </>
          )}
        </ScrollPage>
        {!isOpen && (
          <RoundFooter>
            <Button
              label={isLast ? 'See results' : 'Next problem'}
              trailingIcon="arrow-right"
              onPress={actions.showNextProblem}
            />
          </RoundFooter>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  columns: { flex: 1, flexDirection: 'row' },
  questionColumn: { flex: 4 },
  questionContent: { paddingRight: 0 },
  answerColumn: { flex: 5 },
});
