// The notation is a subset of TeX with Unicode symbols. Unlike TeX, it keeps spaces as written.

export interface TextNode {
  /** `symbol` is a number, an operator or a space, and `words` is the argument of `\text`. */
  kind: 'variable' | 'symbol' | 'function' | 'words';
  text: string;
}

interface GroupNode {
  kind: 'subscript' | 'superscript' | 'radical' | 'parentheses' | 'result';
  children: NotationNode[];
}

interface FractionNode {
  kind: 'fraction';
  numerator: NotationNode[];
  denominator: NotationNode[];
}

export type NotationNode = TextNode | GroupNode | FractionNode;

const TEXT_PREFIX = '\\text{';
/** `\text` with its argument, a command, a number, a run of letters or one other character. */
const TOKEN = /\\text\{[^}]*\}|\\[a-z]+|\d+(?:\.\d+)?|[A-Za-z]+|\s+|./gu;
/** Capital Greek letters are upright by convention. */
const VARIABLE = /^[A-Za-zα-ω]/;

function takeToken(tokens: string[], expectedDescription: string): string {
  const token = tokens.shift();
  if (token === undefined) {
    throw new Error(`Unexpected end of notation; expected ${expectedDescription}`);
  }
  return token;
}

function parseUntil(tokens: string[], closingToken: string): NotationNode[] {
  const nodes: NotationNode[] = [];
  let token = takeToken(tokens, `"${closingToken}"`);
  while (token !== closingToken) {
    nodes.push(parseNode(token, tokens));
    token = takeToken(tokens, `"${closingToken}"`);
  }
  return nodes;
}

function parseArgument(tokens: string[]): NotationNode[] {
  const token = takeToken(tokens, 'an argument');
  return token === '{' ? parseUntil(tokens, '}') : [parseNode(token, tokens)];
}

function parseText(token: string): TextNode {
  if (token.startsWith(TEXT_PREFIX)) {
    return { kind: 'words', text: token.slice(TEXT_PREFIX.length, -1) };
  }
  if (/^[\\{}]/.test(token)) {
    throw new Error(`Unsupported token "${token}" in notation`);
  }
  if (VARIABLE.test(token)) {
    return { kind: 'variable', text: token };
  }
  return { kind: 'symbol', text: token.replace(/\s+/, ' ').replace('-', '−') };
}

/** Parses the node that starts with `token`, and removes its other tokens from `tokens`. */
function parseNode(token: string, tokens: string[]): NotationNode {
  switch (token) {
    case '_':
      return { kind: 'subscript', children: parseArgument(tokens) };
    case '^':
      return { kind: 'superscript', children: parseArgument(tokens) };
    case '(':
      return { kind: 'parentheses', children: parseUntil(tokens, ')') };
    case '\\sqrt':
      return { kind: 'radical', children: parseArgument(tokens) };
    case '\\result':
      return { kind: 'result', children: parseArgument(tokens) };
    case '\\frac':
      return {
        kind: 'fraction',
        numerator: parseArgument(tokens),
        denominator: parseArgument(tokens),
      };
    case '\\sin':
    case '\\cos':
    case '\\tan':
      return { kind: 'function', text: token.slice(1) };
    default:
      return parseText(token);
  }
}

/** Throws for malformed `notation`, which only the app's own code and bundled data provide. */
export function parseNotation(notation: string): NotationNode[] {
  const tokens: string[] = notation.trim().match(TOKEN) ?? [];
  const nodes: NotationNode[] = [];
  while (tokens.length > 0) {
    nodes.push(parseNode(takeToken(tokens, 'a token'), tokens));
  }
  return nodes;
}

/** Returns the text of the top-level text nodes, such as the content of a subscript. */
export function joinText(nodes: readonly NotationNode[]): string {
  return nodes.map(node => ('text' in node ? node.text : '')).join('');
}
