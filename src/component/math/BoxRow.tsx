import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import {
  computeRowHeight,
  RADICAL_GAP_EM,
  type Box,
} from '../../utils/text/notation/typesetNotation';
import { MathText, type MathStyle } from './MathText';
import { RadicalSign } from './RadicalSign';

const RULE_WIDTH_EM = 0.056;
const RULE_OVERHANG_EM = 0.15;
const PARENTHESIS_HEIGHT_EM = 1.1;

interface BoxRowProps {
  boxes: readonly Box[];
  mathStyle: MathStyle;
}

interface FractionProps {
  numerator: readonly Box[];
  denominator: readonly Box[];
  mathStyle: MathStyle;
}

function getRuleWidth({ fontSize }: MathStyle): number {
  return PixelRatio.roundToNearestPixel(fontSize * RULE_WIDTH_EM);
}

function Fraction({ numerator, denominator, mathStyle }: FractionProps): ReactElement {
  // Parts of equal height keep the bar on the math axis.
  const partStyle = {
    minHeight: mathStyle.fontSize * computeRowHeight([...numerator, ...denominator]),
    paddingHorizontal: mathStyle.fontSize * RULE_OVERHANG_EM,
  };
  return (
    <View style={styles.shrinkable}>
      <View style={[styles.numerator, partStyle]}>
        <BoxRow boxes={numerator} mathStyle={mathStyle} />
      </View>
      <View style={{ height: getRuleWidth(mathStyle), backgroundColor: mathStyle.color }} />
      <View style={[styles.denominator, partStyle]}>
        <BoxRow boxes={denominator} mathStyle={mathStyle} />
      </View>
    </View>
  );
}

function Radical({ boxes, mathStyle }: BoxRowProps): ReactElement {
  const { fontSize, color } = mathStyle;
  const ruleWidth = getRuleWidth(mathStyle);
  const height = fontSize * (computeRowHeight(boxes) + 2 * RADICAL_GAP_EM);
  const radicandStyle = {
    borderTopWidth: ruleWidth,
    borderColor: color,
    paddingHorizontal: fontSize * RULE_OVERHANG_EM,
  };
  return (
    <View style={styles.radical}>
      <RadicalSign height={height} ruleWidth={ruleWidth} mathStyle={mathStyle} />
      <View style={[styles.row, radicandStyle]}>
        <BoxRow boxes={boxes} mathStyle={mathStyle} />
      </View>
    </View>
  );
}

function TallParentheses({ boxes, mathStyle }: BoxRowProps): ReactElement {
  const stretched = {
    marginHorizontal: getRuleWidth(mathStyle),
    transform: [{ scaleY: computeRowHeight(boxes) / PARENTHESIS_HEIGHT_EM }],
  };
  return (
    <>
      <View style={stretched}>
        <MathText spans={[{ text: '(', face: 'upright' }]} mathStyle={mathStyle} />
      </View>
      <BoxRow boxes={boxes} mathStyle={mathStyle} />
      <View style={stretched}>
        <MathText spans={[{ text: ')', face: 'upright' }]} mathStyle={mathStyle} />
      </View>
    </>
  );
}

function BoxView({ box, mathStyle }: { box: Box; mathStyle: MathStyle }): ReactElement {
  switch (box.kind) {
    case 'fraction':
      return (
        <Fraction numerator={box.numerator} denominator={box.denominator} mathStyle={mathStyle} />
      );
    case 'radical':
      return <Radical boxes={box.boxes} mathStyle={mathStyle} />;
    case 'parentheses':
      return <TallParentheses boxes={box.boxes} mathStyle={mathStyle} />;
    default:
      return <MathText spans={box.spans} position={box.kind} mathStyle={mathStyle} />;
  }
}

/** Centers `boxes` vertically: the math axis of STIX Two Text is at the center of its line. */
export function BoxRow({ boxes, mathStyle }: BoxRowProps): ReactElement {
  const [firstBox] = boxes;
  if (boxes.length === 1 && firstBox?.kind === 'text') {
    return <MathText spans={firstBox.spans} mathStyle={mathStyle} />;
  }
  return (
    <View style={styles.row}>
      {boxes.map((box, index) => (
        <BoxView key={index} box={box} mathStyle={mathStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  radical: { flexDirection: 'row', flexShrink: 1 },
  shrinkable: { flexShrink: 1 },
  numerator: { alignItems: 'center', justifyContent: 'flex-end' },
  denominator: { alignItems: 'center' },
});
