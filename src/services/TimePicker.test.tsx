import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2026-01-15T00:05');
const onChange = jest.fn();
const onClose = jest.fn();

function buildPicker() {
  return (
    <I18nextProvider i18n={i18n}>
      <TimePicker value="19:00" onChange={(time) => onChange(time)} onClose={onClose} />
    </I18nextProvider>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(buildPicker());
});

if (Platform.OS === 'android') {
  test('opens one 24-hour dialog at the value, however often it renders', () => {
    screen.rerender(buildPicker());
    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'time', is24Hour: true, value: new Date('2026-01-15T19:00') }],
    ]);
  });

  test('reports the time chosen in the dialog', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith('00:05');
  });

  test('closes without a change when the dialog is dismissed', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test('reports each time that the spinner stops at', () => {
    fireEvent(screen.getByTestId('time-spinner'), 'valueChange', {}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith('00:05');
  });

  test('Done accepts the initial value', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange).toHaveBeenCalledWith('19:00');
  });
}
