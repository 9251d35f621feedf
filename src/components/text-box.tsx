import { type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { InputBlockedContext } from './input-blocked-context';

export type TextBoxProps = Omit<TextInputProps, 'maxLength'> & {
  accessibilityLabel: string;
  value: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
};

export function TextBox({ accessibilityLabel, isInvalid, style, ...inputProps }: TextBoxProps) {
  const { theme } = useUnistyles();
  const isInputBlocked = use(InputBlockedContext);

  return (
    <TextInput
      aria-label={accessibilityLabel}
      editable={!isInputBlocked}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.accentText}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    minHeight: theme.spacing[12],
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
    borderRadius: theme.radii.medium,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.cardBackground,
    color: theme.colors.textPrimary,
    fontSize: theme.text.body.fontSize,
  },
  multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
  invalid: { borderColor: theme.colors.danger },
}));
