import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { ScrollArea } from '../../components/common/ScrollArea';
import { LinkRow } from '../../components/settings/SettingsRow';
import { StatisticTiles } from '../../components/statistics/StatisticTiles';
import { TrendCard } from '../../components/statistics/TrendCard';
import { formatDate } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectCumulativeStatistics,
  selectStreaks,
  selectToday,
  selectTrend,
} from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { HUES } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import type { TabScreenProps } from '../../types/navigation';
import { ScreenLayout } from '../common/ScreenLayout';

export function MyPageScreen({ navigation }: TabScreenProps<'MyPage'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const statistics = useAppSelector(selectCumulativeStatistics);
  const streaks = useAppSelector(selectStreaks);
  const points = useAppSelector(selectTrend);
  const range = useAppSelector((state) => state.settings.trendRange);
  const { firstStudyDate } = statistics;
  const subtitle =
    firstStudyDate === null
      ? t('statistics.noRecords')
      : t('statistics.since', { date: formatDate(t, firstStudyDate, { format: 'medium', today }) });

  return (
    <ScreenLayout hasTabBar title={t('tabs.MyPage')} subtitle={subtitle}>
      <ScrollArea contentContainerStyle={styles.content}>
        <StatisticTiles statistics={statistics} streaks={streaks} />
        <TrendCard
          points={points}
          today={today}
          range={range}
          onChangeRange={(trendRange) => dispatch(settingsChanged({ trendRange }))}
        />
        <Card>
          <LinkRow
            icon="settings"
            hue={HUES.indigo}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
      </ScrollArea>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
