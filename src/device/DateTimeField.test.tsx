import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('it offers this system’s pickers, and reports a whole minute', async () => {
  const onChange = jest.fn();
  const value = Date.UTC(2027, 10, 20, 16);
  render(<DateTimeField label="Send on" mode="datetime" value={value} onChange={onChange} />);
  await act(async () => {});

  const ios = Platform.OS === 'ios';
  if (!ios) {
    fireEvent.press(screen.getByLabelText('Send on, date'));
    fireEvent.press(screen.getByLabelText('Send on, time'));
  }
  const calls = ios
    ? [jest.mocked(DateTimePicker).mock.lastCall!]
    : jest.mocked(DateTimePickerAndroid.open).mock.calls;
  const pickers: any[] = calls.map(([props]) => props);
  expect(pickers.map(({ mode }) => mode)).toEqual(ios ? ['datetime'] : ['date', 'time']);
  expect(pickers[0].value).toEqual(new Date(value));

  pickers[0].onValueChange({}, new Date(Date.UTC(2028, 0, 5, 9, 30, 41, 250)));
  expect(onChange).toHaveBeenCalledWith(Date.UTC(2028, 0, 5, 9, 30));
});
