import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../component/controls/IconButton';
import { PillButton } from '../../../component/controls/PillButton';
import { Sheet } from '../../../component/overlays/Sheet';
import { AppText } from '../../../component/text/AppText';
import { CANVAS_COLORS, DARK_COLORS } from '../../../component/theme/colors';
import { RADII, READABLE_WIDTH_STYLE, SPACING } from '../../../component/theme/tokens';

/** The width of the widest code, WWW-WWW, with a margin. */
const MAX_CODE_WIDTH_EM = 6.8;

interface ClassCodeButtonProps {
  code: string;
  /** What the code gives: "these five problems". */
  subject: string;
  /** Shows the button's name beside its icon, where the header has space. */
  hasLabel?: boolean;
}

/** A header action that shows `code` to a class. */
export function ClassCodeButton({ code, subject, hasLabel }: ClassCodeButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const HeaderButton = hasLabel ? PillButton : IconButton;
  const { width } = useWindowDimensions();
  const panelWidth = Math.min(width, READABLE_WIDTH_STYLE.maxWidth) - 2 * SPACING.lg;
  const fontSize = Math.floor(panelWidth / MAX_CODE_WIDTH_EM);
  return (
    <>
      <HeaderButton
        icon="account-multiple-outline"
        label="Class code"
        testID="class-code-show"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Class code" onClose={() => setIsOpen(false)}>
        <View style={styles.panel}>
          <AppText
            variant="numberLarge"
            selectable
            // The code already fills the sheet's width.
            allowFontScaling={false}
            aria-label={Array.from(code.replace('-', '')).join(', ')}
            testID="class-code"
            style={[styles.code, { fontSize, lineHeight: Math.ceil(fontSize * 1.25) }]}
          >
            {code}
          </AppText>
        </View>
        <AppText>
          Every phone that enters this code gets {subject}. No connection is needed.
        </AppText>
        <AppText variant="footnote" color="textMuted">
          Pupils open Learn, then Practice, then “Open a link or code”.
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: SPACING.xl,
    borderRadius: RADII.canvas,
    backgroundColor: CANVAS_COLORS.background,
  },
  code: { textAlign: 'center', color: DARK_COLORS.accent },
});
