import type { ClassCodeContent } from '../../types/classCode';
import type { LinkContent, LinkProblem } from '../../types/sharing';
import { decodeClassCode, findClassCode } from '../practice/classCodes/classCode';
import { decodeLink } from './decodeLink';
import { containsLink, MAX_PASTED_LENGTH } from './linkText';

export type PastedContent =
  | { kind: 'link'; content: LinkContent }
  | { kind: 'classCode'; content: ClassCodeContent }
  | { kind: 'invalid'; message: string };

const LINK_PROBLEM_MESSAGES: Record<LinkProblem, string> = {
  incomplete: 'This link is incomplete. Copy all of it, or ask for it again.',
  altered: 'This link has been changed or damaged. Ask for it again.',
  tooLarge: 'This is too large to be a Snellscope link.',
  newerVersion: 'This link was made by a newer version. Update the app to open it.',
  invalidContent: 'This link holds a value that is missing or out of range. Ask for it again.',
};

const NOT_FOUND_MESSAGE =
  'A class code has six letters and digits, and a link starts with snellscope://';

/** Decodes the link in `text`, or else its class code. */
export function decodePastedText(text: string): PastedContent {
  if (text.length > MAX_PASTED_LENGTH || containsLink(text)) {
    const result = decodeLink(text);
    return result.kind === 'valid'
      ? { kind: 'link', content: result }
      : { kind: 'invalid', message: LINK_PROBLEM_MESSAGES[result.problem] };
  }
  const code = findClassCode(text);
  if (code === null) {
    return { kind: 'invalid', message: NOT_FOUND_MESSAGE };
  }
  const result = decodeClassCode(code);
  return result.kind === 'valid' ? { kind: 'classCode', content: result.content } : result;
}
