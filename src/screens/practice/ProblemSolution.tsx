import type { ReactElement } from 'react';
import { Figure } from '../../component/canvas/Figure';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Notice } from '../../component/text/Notice';
import { SectionHeading } from '../../component/text/SectionHeading';
import type { PracticeProblem } from '../../types/practice';
import type { ProblemOutcome } from '../../types/practiceRound';
import { expandUnits } from '../../utils/text/speech';
import { OptionCard } from './answers/OptionCard';
import { ScrollTarget } from './AutoScrollPage';
import { useDiagramHeights } from './useDiagramHeights';
import { WorkedSolution } from './WorkedSolution';

interface ProblemSolutionProps {
  problem: PracticeProblem;
  outcome: ProblemOutcome;
}

function OutcomeNotice({ problem, outcome }: ProblemSolutionProps): ReactElement {
  const title = outcome === 'revealed' ? 'Solution' : 'Correct';
  useAnnouncement(expandUnits(`${title}. ${problem.explanation}`));
  return (
    <ScrollTarget>
      <Notice
        tone={outcome === 'revealed' ? 'info' : 'success'}
        title={title}
        message={problem.explanation}
      />
    </ScrollTarget>
  );
}

export function ProblemSolution({ problem, outcome }: ProblemSolutionProps): ReactElement {
  const heights = useDiagramHeights();
  const notice = <OutcomeNotice problem={problem} outcome={outcome} />;
  if (problem.kind === 'concept') {
    return (
      <>
        <OptionCard text={problem.answerText} state="correct" />
        {notice}
        <SectionHeading title="Why the others are wrong" />
        {problem.options.map(
          ({ text, objection }) =>
            objection !== null && (
              <OptionCard key={text} text={text} detail={objection} state="wrong" />
            ),
        )}
      </>
    );
  }
  return (
    <>
      {problem.kind !== 'numeric' && (
        <Figure diagram={problem.solutionDiagram} height={heights.drawing} />
      )}
      {notice}
      <WorkedSolution problem={problem} />
    </>
  );
}
