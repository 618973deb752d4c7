import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../component/theme/tokens';

export function StepCaption({ text }: { text: string }): ReactElement {
  const { isTablet, isSmall, isShort } = useWindowLayout();
  const phoneVariant = isSmall || isShort ? 'bodyStrong' : 'heading';
  return (
    <AppText
      role="heading"
      variant={isTablet ? 'titleLarge' : phoneVariant}
      maxFontSizeMultiplier={isSmall ? 1 : MAX_BAR_FONT_SCALE}
      testID="step-caption"
      style={!isShort && styles.header}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
