import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../component/controls/Button';
import { PageFooter } from '../../component/layout/PageFooter';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { ErrorText } from '../../component/text/ErrorText';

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
      <PageFooter>
        {error !== undefined && <ErrorText message={error} />}
        <Button
          label={confirmLabel}
          disabled={disabled}
          testID="link-confirm"
          onPress={onConfirm}
        />
      </PageFooter>
    </>
  );
}
