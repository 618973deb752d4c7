export interface Variant {
  name: string;
  width: number;
  height: number;
  /** Safe area insets, in points. */
  insets: { top: number; right: number; bottom: number; left: number };
  colorScheme: 'dark' | 'light';
  fontScale: number;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE = { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } };
const LANDSCAPE = { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } };
const TABLET = { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } };

// Large text is last because the page cannot undo its simulation.
const WINDOWS = [
  { name: '390x844', fontScale: 1, ...PHONE },
  { name: '320x568', fontScale: 1, ...SMALL_PHONE },
  { name: '844x390', fontScale: 1, ...LANDSCAPE },
  { name: '820x1180', fontScale: 1, ...TABLET },
  { name: 'large-text', fontScale: 2, ...PHONE },
];

export const VARIANTS: Variant[] = WINDOWS.flatMap(({ name, ...metrics }) =>
  (['dark', 'light'] as const).map(colorScheme => ({
    ...metrics,
    colorScheme,
    name: `${name}-${colorScheme}`,
  })),
);
