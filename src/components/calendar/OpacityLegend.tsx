import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SCORE } from '../../domain/score';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { getCellColors } from '../../theme/weekdayColors';
import type { Weekday } from '../../utils/dates';
import { AppText } from '../common/AppText';

const OPACITY_LEVELS = [20, 40, 60, 80, 100];

export function OpacityLegend({ weekday }: { weekday: Weekday }): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="textSecondary" isCompact>
        1
      </AppText>
      {OPACITY_LEVELS.map((level) => (
        <View
          key={level}
          style={[styles.swatch, { backgroundColor: getCellColors(theme, weekday, level).fill }]}
        />
      ))}
      <AppText variant="caption" color="textSecondary" isCompact>
        {MAX_SCORE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'flex-end',
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
  swatch: { borderRadius: spacing.xs, height: spacing.md, width: 20 },
});
