import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceTimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function pickTime(date) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DeviceTimePicker time={{ hour: 20, minute: 0 }} colorScheme="dark" {...callbacks} />);
  DateTimePicker.mock.lastCall[0].onValueChange({}, date);
  return callbacks;
}

it('reports the local hour and minute of the picked date', () => {
  const { onChange } = pickTime(new Date(2027, 0, 7, 7, 45));

  expect(onChange).toHaveBeenCalledWith({ hour: 7, minute: 45 });
});

it('closes after a choice only on Android, where it is a dialog', () => {
  const { onClose } = pickTime(new Date(2027, 0, 7, 7, 45));

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
