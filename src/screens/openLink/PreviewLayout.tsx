import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { ErrorText } from '../../component/text/ErrorText';
import { READABLE_WIDTH_STYLE, SPACING } from '../../component/theme/tokens';

interface PreviewLayoutProps {
  confirmLabel: string;
  disabled?: boolean;
  error?: string;
  onConfirm(): void;
  children: ReactNode;
}

/** Scrolls `children` above a button that stays visible. */
export function PreviewLayout({
  confirmLabel,
  disabled,
  error,
  onConfirm,
  children,
}: PreviewLayoutProps): ReactElement {
  return (
    <>
      <ScrollPage>{children}</ScrollPage>
      <View style={styles.footer}>
        {error !== undefined && <ErrorText message={error} />}
        <Button
          label={confirmLabel}
          disabled={disabled}
          testID="link-confirm"
          onPress={onConfirm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { ...READABLE_WIDTH_STYLE, gap: SPACING.sm, padding: SPACING.md },
});
