import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactElement, type ReactNode, type RefCallback } from 'react';
import { TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { createThemedStyles, FONT_FAMILIES, radii, spacing, useColors } from '../theme';
import { FieldError, SectionLabel } from './Section';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: ViewProps['style'];
  inputRef?: RefCallback<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  containerStyle,
  inputRef,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && <SectionLabel aria-hidden>{label}</SectionLabel>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.accent}
          {...props}
          ref={(input: TextInput | null | undefined) => inputRef?.(input ?? null)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.onSurface,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
