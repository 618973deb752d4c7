export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { control: 12, card: 18, canvas: 20, sheet: 28, pill: 999 } as const;

/** Font families by PostScript name. A weight is selected by family, never by `fontWeight`. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  serif: 'STIXTwoText-Regular',
  /** Apply it with `SERIF_ITALIC_STYLE`. */
  serifItalic: 'STIXTwoText-Italic',
  serifSemiBold: 'STIXTwoText-SemiBold',
} as const;

export const MIN_TOUCH_SIZE = 44;

export const HEADER_HEIGHT = 54;

/** A centered column of text or a list, whose width is limited on a tablet. */
export const READABLE_WIDTH_STYLE = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** A row whose items are spread between its ends, and wrap where they do not fit. */
export const SPACED_ROW_STYLE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: SPACING.sm,
} as const;

export const TRANSITION_DURATION_MS = 220;

/** The font scale limit of text in a bar or a button row, which cannot scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The space that the keyboard's toolbar and a margin need above the keyboard. */
export const KEYBOARD_CLEARANCE = 56;
