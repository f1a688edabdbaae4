import { useState } from 'react';
import type { StyleProp, TextInputProps, TextStyle } from 'react-native';
import { useInputStyles } from './inputStyles';

interface InputFocus {
  focusHandlers: Pick<TextInputProps, 'onFocus' | 'onBlur'>;
  borderStyle: StyleProp<Pick<TextStyle, 'borderColor'>>;
}

/** Tracks an input's focus and returns its border color. `error` takes precedence over focus. */
export function useInputFocus(error: string | undefined): InputFocus {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return {
    focusHandlers: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
    borderStyle: [isFocused && inputStyles.focused, error !== undefined && inputStyles.invalid],
  };
}
