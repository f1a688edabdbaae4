import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

/** A list row: a pressable `main` area with sibling buttons at its end. */
export const rowStyles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.md },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
});

export const ROW_STAMP_SIZE = 54;
