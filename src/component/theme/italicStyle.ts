import { Platform, type TextStyle } from 'react-native';
import { FONTS } from './tokens';

/**
 * Without `fontStyle`, iOS substitutes the family's upright face. With it, Android looks for a file
 * whose name ends in `_italic`, and falls back to the system font.
 */
export const SERIF_ITALIC_STYLE: TextStyle = {
  fontFamily: FONTS.serifItalic,
  fontStyle: Platform.OS === 'ios' ? 'italic' : 'normal',
};
