import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeekday } from '../../i18n/formatters';
import { WEEKDAY_HUES } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { WEEKDAYS_FROM_MONDAY } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Field } from './Field';
import type { TemplateFormValues } from './sessionFormValues';

export function WeekdaysField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController<TemplateFormValues, 'weekdays'>({
    name: 'weekdays',
    rules: { validate: (weekdays) => weekdays.length > 0 || t('errors.weekdayRequired') },
  });
  return (
    <Field label={t('form.weekdays')} error={fieldState.error?.message}>
      <View style={styles.row}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          const { fill } = WEEKDAY_HUES[weekday];
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(t, weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => field.onChange(xor(field.value, [weekday]).sort())}
              style={styles.option}
            >
              <View
                style={[styles.circle, isSelected && { backgroundColor: fill, borderColor: fill }]}
              >
                <AppText
                  variant="captionBold"
                  color={isSelected ? 'onFill' : 'textSecondary'}
                  isCompact
                  style={styles.name}
                >
                  {formatWeekday(t, weekday, 'short')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs / 2 },
  option: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs / 2,
  },
  circle: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
  name: { fontSize: 13 },
}));
