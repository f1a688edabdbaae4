import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactElement;
  title: string;
  body: string;
}

/** `children` are the action buttons. */
export function EmptyState({ illustration, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <View style={styles.group}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {body}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    maxWidth: 310,
    paddingVertical: spacing.lg,
    width: '100%',
  },
  illustration: { alignItems: 'center' },
  group: { gap: spacing.sm },
});
