import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../domain/statistics';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface TodayListFooterProps {
  summary: DaySummary;
  onEditDay: () => void;
}

export function TodayListFooter({ summary, onEditDay }: TodayListFooterProps): ReactElement {
  const { t } = useTranslation();
  const isPartlyDone = summary.doneCount > 0 && summary.doneCount < summary.sessionCount;
  return (
    <View style={styles.footer}>
      <Button
        label={t('today.edit')}
        icon="create-outline"
        variant="link"
        size="small"
        onPress={onEditDay}
      />
      {isPartlyDone && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('today.midnightNote')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: spacing.md } });
