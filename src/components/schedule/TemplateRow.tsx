import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSessionName } from '../../domain/session';
import { formatWeekday } from '../../i18n/formatters';
import { WEEKDAY_HUES } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { Template } from '../../types/entities';
import { type Weekday, WEEKDAYS_FROM_MONDAY } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import type { SortHandleProps } from '../common/SortableRow';
import { Touchable } from '../common/Touchable';
import { rowStyles } from '../session/rowStyles';
import { SessionTitle } from '../session/SessionTitle';

interface TemplateRowProps {
  template: Template;
  subjectName: string;
  /** The weekday whose list contains this row. */
  weekday: Weekday;
  sortHandle: SortHandleProps;
  onPress: () => void;
}

function RepeatBadges({ template, weekday }: TemplateRowProps): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  if (!template.active)
    return <Badge hue={null} icon="pause" label={t('schedule.inactive')} isSmall />;
  if (template.weekdays.length === 7)
    return <Badge hue={weekday} label={t('schedule.daily')} isSmall />;
  return WEEKDAYS_FROM_MONDAY.filter((day) => template.weekdays.includes(day)).map((day) => (
    <Badge key={day} hue={day} label={formatWeekday(t, day, 'short')} isSmall />
  ));
}

export function TemplateRow(props: TemplateRowProps): ReactElement {
  const { template, subjectName, weekday, sortHandle, onPress } = props;
  const { label, startTime, active } = template;
  const { t } = useTranslation();
  const styles = useStyles();
  const target = t('units.minutes', { minutes: template.targetMin });
  const repetition = active
    ? template.weekdays.map((day) => formatWeekday(t, day, 'long'))
    : [t('schedule.inactive')];
  const description = [formatSessionName({ subjectName, label }), startTime, target, ...repetition];
  return (
    <Card style={styles.card}>
      <Touchable
        {...sortHandle}
        testID="template-row"
        aria-label={description.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[rowStyles.main, styles.main]}
      >
        <View style={styles.time}>
          <AppText
            variant={startTime === null ? 'smallBold' : 'bodyBold'}
            color={active ? 'text' : 'textSecondary'}
            isCompact
            isNumeric
          >
            {startTime ?? t('form.noStartTime')}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCompact>
            {target}
          </AppText>
        </View>
        <View style={[styles.bar, active && { backgroundColor: WEEKDAY_HUES[weekday].fill }]} />
        <View style={styles.details}>
          <SessionTitle subjectName={subjectName} label={label} />
          <View style={styles.badges}>
            <RepeatBadges {...props} />
          </View>
        </View>
        <Icon name="reorder-two-outline" color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row' },
  main: { paddingRight: spacing.md, paddingVertical: spacing.lg },
  time: { alignItems: 'center', minWidth: 60 },
  bar: {
    alignSelf: 'stretch',
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
    width: spacing.xs,
  },
  details: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
