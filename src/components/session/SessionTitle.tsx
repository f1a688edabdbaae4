import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface SessionTitleProps {
  subjectName: string;
  label: string;
}

/** The label follows the subject, or moves to its own line if both do not fit. */
export function SessionTitle({ subjectName, label }: SessionTitleProps): ReactElement {
  return (
    <View style={styles.title}>
      <AppText variant="bodyBold" numberOfLines={2}>
        {subjectName}
      </AppText>
      {label !== '' && (
        <AppText variant="small" color="textSecondary" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  label: { paddingTop: 1 },
});
