import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { Field } from './Field';
import { useInputStyles } from './inputStyles';
import type { SessionFormValues } from './sessionFormValues';

const DEFAULT_PICKER_TIME = '19:00';

/** `onPickerLayout` lets the form scroll an inline picker into view. */
export function StartTimeField({ onPickerLayout }: { onPickerLayout: () => void }): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const inputStyles = useInputStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field } = useController<SessionFormValues, 'startTime'>({ name: 'startTime' });
  const valueText = field.value ?? t('form.noStartTime');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearTime(): void {
    field.onChange(null);
    setIsPickerOpen(false);
  }

  return (
    <Field label={t('form.startTime')}>
      <View style={[inputStyles.box, inputStyles.row, isPickerOpen && inputStyles.focused]}>
        <Touchable
          aria-label={`${t('form.startTime')}, ${valueText}`}
          onPress={togglePicker}
          style={styles.value}
        >
          <Icon name="time-outline" color="accent" />
          <AppText color={field.value === null ? 'textSecondary' : 'text'}>{valueText}</AppText>
        </Touchable>
        {field.value !== null && (
          <IconButton
            icon="close-circle"
            variant="plain"
            accessibilityLabel={t('form.clearStartTime')}
            onPress={clearTime}
          />
        )}
      </View>
      {isPickerOpen && (
        <View onLayout={onPickerLayout}>
          <TimePicker
            value={field.value ?? DEFAULT_PICKER_TIME}
            onChange={field.onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
