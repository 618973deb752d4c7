import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppTextInput } from '../../../component/controls/AppTextInput';
import { IconButton } from '../../../component/controls/IconButton';
import { Icon } from '../../../component/text/Icon';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../../component/theme/tokens';

interface SearchFieldProps {
  text: string;
  onChangeText(text: string): void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" size={20} />
      <AppTextInput
        role="searchbox"
        aria-label="Search materials"
        placeholder="Search by name or index"
        testID="materials-search"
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
