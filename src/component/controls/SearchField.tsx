import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';
import { Icon } from '../text/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../theme/tokens';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  testID: string;
  text: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  placeholder,
  testID,
  text,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" size={20} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        testID={testID}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon="close-circle" label="Clear text" color="textMuted" onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, minWidth: 0 },
}));
