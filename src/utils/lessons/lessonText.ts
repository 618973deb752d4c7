/** Slower than ordinary reading, to allow for the formulas and figures. */
const WORDS_PER_MINUTE = 100;

const FENCED_BLOCK = /^```[\s\S]*?^```$/gm;
const SECTION_HEADING = /^## (?:(Worked example|Common mistake): )?(.+)\n/;

type SectionKind = 'text' | 'workedExample' | 'commonMistake';

const KINDS_BY_PREFIX: Record<string, SectionKind> = {
  'Worked example': 'workedExample',
  'Common mistake': 'commonMistake',
};

export interface LessonSection {
  kind: SectionKind;
  /** Null for the introduction, which has no heading. */
  title: string | null;
  markdown: string;
}

function parseSection(text: string): LessonSection {
  const [heading = '', prefix = '', title = null] = SECTION_HEADING.exec(text) ?? [];
  const markdown = text.slice(heading.length).trim();
  return { kind: KINDS_BY_PREFIX[prefix] ?? 'text', title, markdown };
}

/** Splits `body` at its level 2 headings. A heading's prefix decides the kind of its section. */
export function splitSections(body: string): LessonSection[] {
  return body.split(/\n(?=## )/).map(parseSection);
}

/** Counts the words of `body` outside its formulas and figures. */
export function countWords(body: string): number {
  const tokens = body.replace(FENCED_BLOCK, '').split(/\s+/);
  return tokens.filter(token => /[a-z\d]/i.test(token)).length;
}

export function estimateReadingMinutes(body: string): number {
  return Math.round(countWords(body) / WORDS_PER_MINUTE);
}
