import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/common/AppText';
import { InlineNote } from '../../components/common/InlineNote';
import { ScrollArea } from '../../components/common/ScrollArea';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ChoiceRow, SettingsGroup } from '../../components/settings/SettingsRow';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { formatWeekday } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { HUES } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../../types/navigation';
import { ScreenLayout } from '../common/ScreenLayout';
import { AlertSettings } from './AlertSettings';
import { DataSettings } from './DataSettings';

const WEEK_STARTS = [0, 1] as const;

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const { isBusy, outcome, runTask } = useExclusiveTask();
  return (
    <ScreenLayout
      title={t('settings.title')}
      onBack={() => navigation.goBack()}
      footer={outcome && <InlineNote {...outcome} />}
    >
      <ScrollArea style={styles.scrollArea}>
        <AlertSettings />
        <SectionHeader title={t('settings.calendar')} />
        <SettingsGroup>
          <ChoiceRow
            icon="calendar"
            hue={HUES.violet}
            label={t('settings.weekStart')}
            options={WEEK_STARTS.map((value) => ({
              value,
              label: formatWeekday(t, value, 'short'),
            }))}
            value={weekStart}
            onChange={(value) => dispatch(settingsChanged({ weekStart: value }))}
          />
        </SettingsGroup>
        <DataSettings isBusy={isBusy} runTask={runTask} />
        <AppText variant="caption" color="textSecondary" isCentered style={styles.about}>
          {`${t('settings.privacy')}\n${t('appName')} ${version}`}
        </AppText>
      </ScrollArea>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  scrollArea: { marginTop: -spacing.md },
  about: { marginTop: spacing.xl },
});
