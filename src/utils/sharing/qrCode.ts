import qrcode from 'qrcode-generator';

/** The capacity of a code of 105 modules a side, which are 0.4 mm wide on a phone's screen. */
export const MAX_QR_TEXT_LENGTH = 1003;

/** The blank margin that the QR standard requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

interface QrDrawing {
  /** The side of the drawing in modules, which are its unit. */
  size: number;
  /** SVG path data of the dark modules. */
  path: string;
}

/** `text` must be ASCII. */
export function createQrDrawing(text: string): QrDrawing {
  // A screen has no dirt or creases, so the lowest error correction gives the largest modules.
  const code = qrcode(0, 'L');
  code.addData(text);
  code.make();
  const moduleCount = code.getModuleCount();
  const indices = Array.from({ length: moduleCount }, (_, index) => index);
  const rectangles = indices.flatMap(row => {
    const bits = indices.map(column => Number(code.isDark(row, column))).join('');
    return Array.from(bits.matchAll(/1+/g), ({ 0: { length }, index }) => {
      const [x, y] = [index + QUIET_ZONE_MODULE_COUNT, row + QUIET_ZONE_MODULE_COUNT];
      return `M${x} ${y}h${length}v1h-${length}z`;
    });
  });
  return { size: moduleCount + 2 * QUIET_ZONE_MODULE_COUNT, path: rectangles.join('') };
}
