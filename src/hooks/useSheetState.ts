import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds a screen's open sheet, and closes it on blur: a Modal would cover the next screen. */
export function useSheetState<Sheet extends string | object>(
  initialSheet: Sheet | null = null,
): [Sheet | null, (sheet: Sheet | null) => void] {
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState(initialSheet);
  if (!isFocused && sheet !== null) setSheet(null);
  return [sheet, setSheet];
}
