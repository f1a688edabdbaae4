import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';
import { useInputFocus } from './useInputFocus';

interface TextFieldProps extends FieldProps {
  ref?: Ref<TextInput>;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

/** Has no `maxLength` and never rewrites `value`: either would break Hangul composition. */
export function TextField({
  ref,
  placeholder,
  value,
  onChange,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const { focusHandlers, borderStyle } = useInputFocus(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <TextInput
        ref={ref}
        aria-label={fieldProps.label}
        value={value}
        onChangeText={onChange}
        {...focusHandlers}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        returnKeyType="done"
        style={[inputStyles.box, inputStyles.text, styles.input, borderStyle]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
