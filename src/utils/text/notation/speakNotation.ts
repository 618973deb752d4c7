import { speakUnit } from '../speech';
import { joinText, parseNotation, type NotationNode } from './parseNotation';

const SPOKEN_SYMBOLS: Record<string, string> = {
  α: 'alpha',
  δ: 'delta',
  Δ: 'delta',
  θ: 'theta',
  λ: 'lambda',
  π: 'pi',
  φ: 'phi',
  sin: 'sine',
  cos: 'cosine',
  tan: 'tangent',
  '=': 'equals',
  '≈': 'is approximately',
  '<': 'is less than',
  '>': 'is greater than',
  '≤': 'is at most',
  '≥': 'is at least',
  '→': 'gives',
  '+': 'plus',
  '−': 'minus',
  '±': 'plus or minus',
  '∞': 'infinity',
  '·': 'times',
  '×': 'times',
  '/': 'divided by',
  '°': 'degrees',
  '′': 'prime',
};

function speakNode(node: NotationNode): string {
  switch (node.kind) {
    case 'subscript':
    case 'result':
      return speakNodes(node.children);
    case 'superscript':
      return joinText(node.children) === '2'
        ? 'squared'
        : `to the power ${speakNodes(node.children)}`;
    case 'radical':
      return `the square root of ${speakNodes(node.children)}, end of root,`;
    case 'parentheses':
      return node.children.length === 1
        ? speakNodes(node.children)
        : `open bracket ${speakNodes(node.children)} close bracket`;
    case 'fraction':
      return `the fraction ${speakNodes(node.numerator)} over ${speakNodes(node.denominator)},`;
    case 'words':
      return speakUnit(node.text);
    default:
      return SPOKEN_SYMBOLS[node.text] ?? node.text;
  }
}

function speakNodes(nodes: readonly NotationNode[]): string {
  return nodes.map(speakNode).join(' ');
}

/** Returns `notation` in words, for screen readers: "theta 2 equals inverse sine of 0.75". */
export function speakNotation(notation: string): string {
  return speakNodes(parseNotation(notation))
    .replace(/\s+/g, ' ')
    .replace(/(cosine|sine|tangent) to the power minus 1/g, 'inverse $1 of')
    .replace(/^ |[, ]+$/g, '');
}
