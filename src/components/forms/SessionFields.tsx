import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TARGET_MINUTES_RANGE } from '../../constants/limits';
import {
  parseMinutes,
  validateLabel,
  validateMinutes,
  validateSubject,
} from '../../domain/validation';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { MinutesInput } from './MinutesInput';
import type { SessionFormValues } from './sessionFormValues';
import { TextField } from './TextField';

const TARGET_PRESETS = [20, 30, 45, 60, 90];

export function SubjectField({ subjectNames }: { subjectNames: string[] }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<SessionFormValues, 'subjectName'>({
    name: 'subjectName',
    rules: { validate: (text) => validateSubject(t, text) },
  });
  const suggestions = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.subjectScroller}
      contentContainerStyle={styles.subjectChips}
    >
      {subjectNames.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === field.value}
          onPress={() => field.onChange(name)}
          style={styles.subjectChip}
        />
      ))}
    </ScrollView>
  );
  return (
    <TextField
      {...field}
      label={t('form.subject')}
      placeholder={t('form.subjectPlaceholder')}
      error={fieldState.error?.message}
      suggestions={suggestions}
    />
  );
}

export function LabelField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<SessionFormValues, 'label'>({
    name: 'label',
    rules: { validate: (text) => validateLabel(t, text) },
  });
  return (
    <TextField
      {...field}
      label={t('form.label')}
      placeholder={t('form.labelPlaceholder')}
      error={fieldState.error?.message}
    />
  );
}

export function TargetField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<SessionFormValues, 'targetMin'>({
    name: 'targetMin',
    rules: { validate: (text) => validateMinutes(t, text, TARGET_MINUTES_RANGE) },
  });
  const presets = (
    <View style={styles.presets}>
      {TARGET_PRESETS.map((minutes) => (
        <Chip
          key={minutes}
          label={String(minutes)}
          accessibilityLabel={t('units.minutes', { minutes })}
          isSelected={minutes === parseMinutes(field.value)}
          onPress={() => field.onChange(String(minutes))}
          style={styles.preset}
        />
      ))}
    </View>
  );
  return (
    <MinutesInput
      {...field}
      label={t('form.target')}
      range={TARGET_MINUTES_RANGE}
      error={fieldState.error?.message}
      suggestions={presets}
    />
  );
}

const styles = StyleSheet.create({
  subjectScroller: { marginHorizontal: -spacing.lg },
  subjectChips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  subjectChip: { minWidth: 72, paddingHorizontal: spacing.lg },
  presets: { flexDirection: 'row', gap: spacing.sm },
  preset: { flex: 1 },
});
