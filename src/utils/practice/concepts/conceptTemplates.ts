import type { ConceptProblem, ProblemSource, ProblemTemplates } from '../../../types/practice';
import { mapValues } from '../../math/collections';

interface ConceptQuestion {
  question: string;
  answer: string;
  explanation: string;
  /** The explanation of each wrong option, by its text. */
  misconceptions: Record<string, string>;
}

/** Questions by template name. concepts.test.ts checks every number in their text. */
export type ConceptQuestions = Record<string, ConceptQuestion>;

function createConceptProblem(
  { question, answer, explanation, misconceptions }: ConceptQuestion,
  { shuffleItems }: ProblemSource,
): ConceptProblem {
  const wrongOptions = Object.entries(misconceptions).map(([text, objection]) => ({
    text,
    objection,
  }));
  return {
    kind: 'concept',
    question,
    instruction: 'Choose one answer.',
    answerText: answer,
    explanation,
    options: shuffleItems([{ text: answer, objection: null }, ...wrongOptions]),
  };
}

export function createConceptTemplates(questions: ConceptQuestions): ProblemTemplates {
  return mapValues(questions, question => source => createConceptProblem(question, source));
}
