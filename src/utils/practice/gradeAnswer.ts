import type { ConceptProblem, ProblemContent } from '../../types/practice';
import type { Answer, AnswerResult } from '../../types/practiceRound';
import { gradeImage } from './drawing/gradeImage';
import { gradeRay } from './drawing/gradeRay';
import { gradeNumber } from './numeric/gradeNumber';

function gradeOption({ options }: ConceptProblem, optionIndex: number | undefined): AnswerResult {
  const option = optionIndex === undefined ? undefined : options[optionIndex];
  if (option === undefined) {
    return { kind: 'invalid', message: 'Choose an answer first' };
  }
  return option.objection === null
    ? { kind: 'correct' }
    : { kind: 'wrong', diagnoses: [{ title: 'Think again', message: option.objection }] };
}

export function gradeAnswer(problem: ProblemContent, answer: Answer): AnswerResult {
  switch (problem.kind) {
    case 'numeric':
      return gradeNumber(problem, answer.text);
    case 'concept':
      return gradeOption(problem, answer.optionIndex);
    case 'ray':
      return gradeRay(problem, answer.rayDeg);
    case 'image':
      return gradeImage(problem, answer.image);
  }
}
