import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Columns } from '../../../component/layout/Columns';
import { AppText } from '../../../component/text/AppText';
import { ErrorText } from '../../../component/text/ErrorText';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../../component/theme/tokens';
import { MAX_QR_TEXT_LENGTH } from '../../../utils/sharing/qrCode';
import { QrCode } from './QrCode';
import { useSendText } from './useSendText';

const MAX_QR_SIZE = 400;

interface SharedLinkProps {
  link: string;
  /** The text that is sent, which contains `link`. */
  message: string;
  /** A button beside "Send link". */
  children?: ReactNode;
}

/** A link as a QR code, as selectable text and as a message. */
export function SharedLink({ link, message, children }: SharedLinkProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const { sendText, error } = useSendText();
  const hasQrCode = link.length <= MAX_QR_TEXT_LENGTH;
  const qrSize = Math.round(Math.min(MAX_QR_SIZE, 0.76 * width, (isShort ? 0.64 : 0.44) * height));

  return (
    <View style={[styles.content, isShort && styles.row]}>
      {hasQrCode && <QrCode text={link} size={qrSize} />}
      <View style={[styles.content, isShort && styles.column]}>
        <AppText color="textMuted" style={hasQrCode && !isShort && styles.centered}>
          {hasQrCode
            ? 'Scan it with the camera of a phone that has Snellscope. No connection is needed.'
            : 'This holds too much for a QR code. Send it as a link to a phone that has Snellscope.'}
        </AppText>
        <View style={styles.link}>
          <AppText
            selectable
            numberOfLines={1}
            variant="footnote"
            color="textMuted"
            aria-label="The link"
            testID="share-link"
          >
            {link}
          </AppText>
        </View>
        {error !== undefined && <ErrorText message={error} />}
        <Columns>
          {children}
          <Button
            label="Send link"
            trailingIcon="export-variant"
            onPress={() => sendText(message)}
          />
        </Columns>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { flex: 1 },
  centered: { textAlign: 'center' },
  link: {
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
