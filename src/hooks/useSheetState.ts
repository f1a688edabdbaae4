import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Holds a screen's open sheet, and closes it on blur: a Modal would cover the next screen. */
export function useSheetState<Sheet extends string | object>(
  initialSheet: Sheet | null = null,
): [Sheet | null, (sheet: Sheet | null) => void] {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(initialSheet);
  useEffect(() => navigation.addListener('blur', () => setSheet(null)), [navigation]);
  return [sheet, setSheet];
}
