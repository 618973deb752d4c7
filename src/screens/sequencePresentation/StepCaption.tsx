import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout, type WindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText, type TEXT_VARIANTS } from '../../component/text/AppText';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../component/theme/tokens';

function getVariant({ isTablet, isSmall, isShort }: WindowLayout): keyof typeof TEXT_VARIANTS {
  if (isSmall) {
    return 'footnoteStrong';
  }
  if (isShort) {
    return 'bodyStrong';
  }
  return isTablet ? 'titleLarge' : 'heading';
}

/** It does not scroll, so its text size is limited. */
export function StepCaption({ text }: { text: string }): ReactElement {
  const layout = useWindowLayout();
  return (
    <AppText
      role="heading"
      variant={getVariant(layout)}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      testID="step-caption"
      style={!layout.isShort && styles.header}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
