import { joinText, parseNotation, type NotationNode, type TextNode } from './parseNotation';
import { convertToScriptGlyphs, type ScriptPosition } from './scriptGlyphs';

/** `fallback` is for the glyphs that the serif font lacks. */
export type Face = 'upright' | 'italic' | 'result' | 'fallback';

export interface Span {
  text: string;
  face: Face;
}

/** One native view of a formula. Boxes in a row are centered on the math axis. */
export type Box =
  | { kind: 'text' | ScriptPosition; spans: Span[] }
  | { kind: 'radical' | 'parentheses'; boxes: Box[] }
  | { kind: 'fraction'; numerator: Box[]; denominator: Box[] };

export const LINE_HEIGHT_EM = 1.35;
export const RADICAL_GAP_EM = 0.08;

const FALLBACK_GLYPH = /[≈≤≥≠→⇒√∞]/;
const BREAKING_OPERATOR = /^[=≈<>≤≥≠→⇒+−±·/] $/;
const NO_BREAK_SPACE = '\u00A0';

function createTextBox(text: string, face: Face): Box {
  return { kind: 'text', spans: [{ text, face }] };
}

function selectFace({ kind, text }: TextNode, baseFace: Face): Face {
  if (FALLBACK_GLYPH.test(text)) {
    return 'fallback';
  }
  return kind === 'variable' && baseFace === 'upright' ? 'italic' : baseFace;
}

function getSymbolText(node: NotationNode | undefined): string {
  return node?.kind === 'symbol' ? node.text : '';
}

/** A line may break at a space before a binary operator or after a comma. */
function isLineBreak(nodes: readonly NotationNode[], index: number): boolean {
  return (
    getSymbolText(nodes[index]) === ' ' &&
    (BREAKING_OPERATOR.test(getSymbolText(nodes[index + 1]) + getSymbolText(nodes[index + 2])) ||
      getSymbolText(nodes[index - 1]) === ',')
  );
}

function typesetNode(node: NotationNode, face: Face): Box[] {
  switch (node.kind) {
    case 'subscript':
    case 'superscript': {
      const text = joinText(node.children);
      const glyphs = convertToScriptGlyphs(text, node.kind);
      // A nested native text cannot leave the baseline, so a script of letters is its own box.
      return [
        glyphs === null
          ? { kind: node.kind, spans: [{ text, face }] }
          : createTextBox(glyphs, face),
      ];
    }
    case 'parentheses': {
      const boxes = typesetRow(node.children, face);
      return boxes.some(box => box.kind === 'fraction')
        ? [{ kind: 'parentheses', boxes }]
        : [createTextBox('(', face), ...boxes, createTextBox(')', face)];
    }
    case 'radical':
      return [{ kind: 'radical', boxes: typesetRow(node.children, face) }];
    case 'result':
      return typesetRow(node.children, 'result');
    case 'fraction': {
      const numerator = typesetRow(node.numerator, face);
      return [{ kind: 'fraction', numerator, denominator: typesetRow(node.denominator, face) }];
    }
    default:
      return [
        createTextBox(node.text === ' ' ? NO_BREAK_SPACE : node.text, selectFace(node, face)),
      ];
  }
}

function appendSpan(spans: Span[], span: Span): void {
  const lastSpan = spans.at(-1);
  if (lastSpan?.face === span.face) {
    lastSpan.text += span.text;
  } else {
    spans.push(span);
  }
}

/** Typesets `nodes` and merges adjacent text, which minimizes the number of native views. */
function typesetRow(nodes: readonly NotationNode[], face: Face): Box[] {
  const boxes = nodes.flatMap((node, index) =>
    isLineBreak(nodes, index) ? [createTextBox(' ', face)] : typesetNode(node, face),
  );
  const mergedBoxes: Box[] = [];
  for (const box of boxes) {
    const lastBox = mergedBoxes.at(-1);
    if (box.kind === 'text' && lastBox?.kind === 'text') {
      box.spans.forEach(span => appendSpan(lastBox.spans, span));
    } else {
      mergedBoxes.push(box);
    }
  }
  return mergedBoxes;
}

function splitTerms(nodes: readonly NotationNode[]): NotationNode[][] {
  const terms: NotationNode[][] = [[]];
  nodes.forEach((node, index) => {
    if (isLineBreak(nodes, index)) {
      terms.push([]);
    } else {
      terms.at(-1)?.push(node);
    }
  });
  return terms;
}

/** Returns the rows of boxes between which a line may break. One text box wraps by itself. */
export function typesetNotation(notation: string): Box[][] {
  const nodes = parseNotation(notation);
  const boxes = typesetRow(nodes, 'upright');
  return boxes.length === 1 ? [boxes] : splitTerms(nodes).map(term => typesetRow(term, 'upright'));
}

function computeBoxHeight(box: Box): number {
  switch (box.kind) {
    case 'fraction':
      return 2 * Math.max(computeRowHeight(box.numerator), computeRowHeight(box.denominator));
    case 'radical':
      return computeRowHeight(box.boxes) + 2 * RADICAL_GAP_EM;
    case 'parentheses':
      return computeRowHeight(box.boxes);
    default:
      return LINE_HEIGHT_EM;
  }
}

/** Returns the height of `boxes` on one line, in em. */
export function computeRowHeight(boxes: readonly Box[]): number {
  return Math.max(LINE_HEIGHT_EM, ...boxes.map(computeBoxHeight));
}
