import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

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
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...fieldProps}>
      <TextInput
        ref={ref}
        aria-label={fieldProps.label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        returnKeyType="done"
        style={[
          inputStyles.box,
          inputStyles.text,
          styles.input,
          isFocused && inputStyles.focused,
          fieldProps.error !== undefined && inputStyles.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
