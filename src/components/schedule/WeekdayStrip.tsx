import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listWeekdayTemplates } from '../../domain/sessionGeneration';
import { formatWeekday } from '../../i18n/formatters';
import { WEEKDAY_HUES } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import type { Template } from '../../types/entities';
import { type Weekday, WEEKDAYS_FROM_MONDAY } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

interface WeekdayStripProps {
  templates: Template[];
  value: Weekday;
  onChange: (weekday: Weekday) => void;
}

export function WeekdayStrip({ templates, value, onChange }: WeekdayStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.strip}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const count = listWeekdayTemplates(templates, weekday).length;
        const isSelected = weekday === value;
        const { fill } = WEEKDAY_HUES[weekday];
        return (
          <Touchable
            key={weekday}
            role="radio"
            aria-label={`${formatWeekday(t, weekday, 'long')}, ${t('units.sessions', { count })}`}
            aria-checked={isSelected}
            onPress={() => onChange(weekday)}
            style={styles.option}
          >
            <Card style={[styles.card, isSelected && { backgroundColor: fill, borderColor: fill }]}>
              <AppText
                variant="captionBold"
                color={isSelected ? 'onFill' : 'text'}
                isCompact
                style={styles.name}
              >
                {formatWeekday(t, weekday, 'short')}
              </AppText>
              <Badge hue={weekday} label={String(count)} isSmall />
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.lg - spacing.xs / 2 },
  option: { flex: 1, padding: spacing.xs / 2 },
  card: {
    alignItems: 'center',
    borderRadius: radius.control,
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  name: { fontSize: 13 },
});
