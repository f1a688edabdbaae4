import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatInteger } from '../../i18n/formatters';
import { spacing } from '../../theme/tokens';
import type { Backup } from '../../types/backup';
import { type DateKey, toDateKey } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface RestoreSheetProps {
  backup: Backup;
  today: DateKey;
  onRestore: () => void;
  onClose: () => void;
}

export function RestoreSheet({
  backup,
  today,
  onRestore,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const exportDate = formatDate(t, toDateKey(backup.exportedAt), { format: 'medium', today });
  const doneCount = backup.sessions.filter((session) => session.status === 'done').length;
  const rows = [
    { label: t('backup.exportedOn'), value: exportDate },
    { label: t('backup.stamps'), value: formatInteger(doneCount) },
    { label: t('backup.templates'), value: formatInteger(backup.templates.length) },
  ];
  return (
    <ConfirmSheet
      title={t('backup.confirmTitle')}
      body={t('backup.confirmBody')}
      choices={[{ label: t('backup.confirm'), onPress: onRestore }]}
      onClose={onClose}
    >
      <Card style={styles.card}>
        {rows.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.row}>
            <AppText color="textSecondary">{label}</AppText>
            <AppText variant="bodyBold">{value}</AppText>
          </View>
        ))}
      </Card>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm, padding: spacing.lg },
  row: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
