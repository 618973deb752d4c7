import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  AstRenderer,
  MarkdownIt,
  renderRules,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { AppText, TEXT_VARIANTS } from '../../component/text/AppText';
import { SERIF_ITALIC_STYLE } from '../../component/theme/italicStyle';
import { FONTS, SPACING } from '../../component/theme/tokens';
import { preventUnitBreaks } from '../../utils/text/text';
import { FormulaBlock } from './FormulaBlock';
import { InteractiveFigure } from './InteractiveFigure';

/** Gives the serif face the x-height of the text around it. */
const VARIABLE_SIZE_RATIO = 1.18;

// Only the syntax that lessons use. The default typographer would print "sin(r)" as "sin®".
const PARSER = MarkdownIt('zero').enable(['emphasis', 'fence', 'list', 'table']);

/** The library's type omits `sourceInfo`, which is the word after a fence's opening backticks. */
function renderFence({
  key,
  content,
  sourceInfo,
}: ASTNode & { sourceInfo?: string }): ReactElement {
  return sourceInfo === 'figure' ? (
    <InteractiveFigure key={key} figureId={content.trim()} />
  ) : (
    <FormulaBlock key={key} notations={content.trim().split('\n')} />
  );
}

// The library's own rules set fontWeight and fontStyle, which drop the bundled fonts on Android.
const RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} style={styles.body}>
      {children}
    </View>
  ),
  paragraph: (_node, children) => children,
  textgroup: ({ key }, children) => (
    <AppText key={key} variant="reading" style={styles.text}>
      {children}
    </AppText>
  ),
  text: ({ content }) => preventUnitBreaks(content),
  strong: ({ key }, children) => (
    <Text key={key} style={styles.keyTerm}>
      {children}
    </Text>
  ),
  em: ({ key }, children) => (
    <Text key={key} style={styles.variable}>
      {children}
    </Text>
  ),
  bullet_list: ({ key }, children) => (
    <View key={key} role="list" style={styles.list}>
      {children}
    </View>
  ),
  list_item: ({ key }, children) => (
    <View key={key} role="listitem" style={styles.listItem}>
      <AppText aria-hidden variant="reading" color="accentText">
        •
      </AppText>
      {children}
    </View>
  ),
  table: ({ key }, children) => (
    <Card key={key} padding="rows">
      {children}
    </Card>
  ),
  tr: ({ key }, children, [parent]) => (
    <View key={key} accessible>
      {parent?.type === 'tbody' && <Divider />}
      <View style={styles.tableRow}>{children}</View>
    </View>
  ),
  th: (_node, children) => children,
  td: (_node, children) => children,
  fence: renderFence,
};

// Without a shared renderer, the library builds its whole default style sheet for every section.
const RENDERER = new AstRenderer({ ...renderRules, ...RULES }, {});

/** Renders paragraphs, bullets, tables, `**key terms**`, `*variables*`, formulas and figures. */
export function LessonMarkdown({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} renderer={RENDERER}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
  text: { flexShrink: 1 },
  keyTerm: { fontFamily: FONTS.semiBold },
  variable: {
    ...SERIF_ITALIC_STYLE,
    fontSize: TEXT_VARIANTS.reading.fontSize * VARIABLE_SIZE_RATIO,
  },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.md },
  tableRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
