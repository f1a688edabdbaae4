import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Chips that fill the field, shown below its error. */
  suggestions?: ReactNode;
}

export function Field({
  label,
  error,
  suggestions,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="smallBold">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="small" color="error">
          {error}
        </AppText>
      )}
      {suggestions}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
