import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMonth } from '../../i18n/formatters';
import { spacing } from '../../theme/tokens';
import { addMonths, type MonthKey } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface MonthSwitcherProps {
  month: MonthKey;
  onChange: (month: MonthKey) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" isCompact style={styles.title}>
        {formatMonth(t, month)}
      </AppText>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('calendar.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t('calendar.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
