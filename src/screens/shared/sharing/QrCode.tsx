import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADII } from '../../../component/theme/tokens';
import { createQrDrawing } from '../../../utils/sharing/qrCode';

// Scanners expect black on white, so the colors ignore the theme.
const DARK_COLOR = '#000000';
const LIGHT_COLOR = '#FFFFFF';

interface QrCodeProps {
  text: string;
  size: number;
}

function QrModules({ text, size }: QrCodeProps): ReactElement {
  const drawing = useMemo(() => createQrDrawing(text), [text]);
  // A whole number of pixels for each module keeps its edges sharp.
  const pixelRatio = PixelRatio.get();
  const moduleSize = Math.floor((size * pixelRatio) / drawing.size) / pixelRatio;
  const margin = PixelRatio.roundToNearestPixel((size - moduleSize * drawing.size) / 2);
  // A `viewBox` cannot set the scale, because the library truncates the size of an `Svg`.
  return (
    <Svg width={size} height={size}>
      <Path
        d={drawing.path}
        fill={DARK_COLOR}
        transform={[moduleSize, 0, 0, moduleSize, margin, margin]}
      />
    </Svg>
  );
}

export function QrCode({ text, size }: QrCodeProps): ReactElement {
  // Computing a code takes about 100 ms, so its frame is shown first.
  const isFrameShown = useDeferredValue(true, false);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the link"
      testID="share-qr-code"
      style={[styles.frame, { width: size, height: size }]}
    >
      {isFrameShown && <QrModules text={text} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.control, backgroundColor: LIGHT_COLOR },
});
