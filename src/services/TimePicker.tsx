import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { InlinePickerFrame } from '../components/forms/InlinePickerFrame';
import type { TimePickerProps } from '../types/services';
import { type TimeOfDay, toTimeOfDay, toTimestamp } from '../utils/dates';

/** The pickers take a Date. This one has no daylight-saving transition, so every time exists. */
const REFERENCE_DATE = '2026-01-15';

function toPickerDate(time: TimeOfDay): Date {
  return new Date(toTimestamp(REFERENCE_DATE, time));
}

/** Opens the dialog once: the declarative component would reset it on every render. */
function AndroidTimePicker({ value, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toPickerDate(value),
      onValueChange: (_event, date) => {
        onChange(toTimeOfDay(date.getTime()));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

/** An inline spinner, which needs no second Modal inside a sheet. */
function IosTimePicker(props: TimePickerProps): ReactElement {
  const { value, onChange } = props;
  return (
    <InlinePickerFrame {...props}>
      <DateTimePicker
        testID="time-spinner"
        mode="time"
        display="spinner"
        value={toPickerDate(value)}
        onValueChange={(_event, date) => onChange(toTimeOfDay(date.getTime()))}
        style={styles.spinner}
      />
    </InlinePickerFrame>
  );
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
