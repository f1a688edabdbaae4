import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CumulativeStatistics, Streaks } from '../../domain/statistics';
import { formatInteger, formatOptionalNumber } from '../../i18n/formatters';
import { HUES } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import type { Weekday } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

/** Below this window width, in font-scaled dp, the text does not fit beside the icon. */
const MIN_INLINE_WIDTH = 360;

interface TileProps {
  icon: IconName;
  hue: Weekday;
  label: string;
  value: string;
}

function Tile({ icon, hue, label, value }: TileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  return (
    <Card
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.tile, isInline && styles.inlineTile]}
    >
      <IconTile icon={icon} hue={hue} />
      <View style={styles.text}>
        <AppText variant="heading" isCompact>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCompact>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

interface StatisticTilesProps {
  statistics: CumulativeStatistics;
  streaks: Streaks;
}

export const StatisticTiles = memo(function StatisticTiles({
  statistics,
  streaks,
}: StatisticTilesProps) {
  const { t } = useTranslation();
  const totalMinutes = formatInteger(Math.floor(statistics.actualSec / 60));
  return (
    <View style={styles.grid}>
      <Tile
        icon="flame"
        hue={HUES.red}
        label={t('statistics.currentStreak')}
        value={t('units.days', { count: streaks.current })}
      />
      <Tile
        icon="trophy"
        hue={HUES.orange}
        label={t('statistics.bestStreak')}
        value={t('units.days', { count: streaks.best })}
      />
      <Tile
        icon="star"
        hue={HUES.yellow}
        label={t('statistics.averageScore')}
        value={formatOptionalNumber(statistics.averageScore)}
      />
      <Tile
        icon="time"
        hue={HUES.green}
        label={t('statistics.totalTime')}
        value={t('units.minutes', { minutes: totalMinutes })}
      />
      <Tile
        icon="checkmark-circle"
        hue={HUES.blue}
        label={t('statistics.completed')}
        value={formatInteger(statistics.doneCount)}
      />
      <Tile
        icon="albums"
        hue={HUES.violet}
        label={t('statistics.totalSessions')}
        value={formatInteger(statistics.sessionCount)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  inlineTile: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.xs },
  text: { flexShrink: 1 },
});
