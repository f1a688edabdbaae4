import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
}

export function SheetHeader({ title, subtitle }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" isCentered isCompact>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" color="textSecondary" isCentered isCompact>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
