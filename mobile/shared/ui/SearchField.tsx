import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { TextInput, View, type ViewProps } from 'react-native';
import {
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Sheet';

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: ViewProps['style'];
}

export function SearchField({ label, style, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="onSurfaceVariant" />
      <Input
        {...props}
        role="searchbox"
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="x-circle"
          label="Clear search"
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.onSurface,
  },
}));
