import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, renderApp } from '../../../test/render-app';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isIos = Platform.OS === 'ios';

/** Opens the wheel or the dialog, and returns the options that the library received. */
async function openPicker(uses24HourClock = true) {
  const getLocale = () => ({ languageCodes: ['en'], regionCode: 'GB', uses24HourClock });
  await renderApp({ url: '/log/food', TimePicker: NativeTimePicker, localization: { getLocale } });
  await press(/^Date and time/);
  if (isIos) return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button', { name: /^Time, / }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker starts at the form’s time', async () => {
  const { value } = await openPicker();
  expect([value.getHours(), value.getMinutes()]).toEqual([20, 10]);
});

test('a picked time reaches the form', async () => {
  const { onValueChange } = await openPicker();
  act(() => onValueChange({}, new Date(2001, 0, 10, 8, 5)));
  await press('Done');
  expect(screen.getByText('Today, 08:05')).toBeOnTheScreen();
});

test.each([
  [true, 'en-GB'],
  [false, 'en-US'],
])('the hour cycle follows uses24HourClock = %s', async (is24Hour, locale) => {
  expect(await openPicker(is24Hour)).toMatchObject(isIos ? { locale } : { is24Hour });
});

test('no picker outlives its sheet', async () => {
  await openPicker();
  DateTimePickerAndroid.dismiss.mockClear();
  await press('Done');
  if (isIos) expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  else expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
