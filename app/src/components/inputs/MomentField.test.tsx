import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import '../../i18n';
import { store } from '../../redux/store';
import { MomentField } from './MomentField';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.useFakeTimers();

test.each([
  ['time', '13:30', /1:30\spm/, new Date(2027, 0, 7, 7, 5), '07:05'],
  ['date', '2027-01-26', /26 Jan 2027/, new Date(2027, 1, 1, 0, 0), '2027-02-01'],
])(
  "a %s goes through Android's picker without a shift of zone",
  (mode, value, words, picked, result) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onChange = jest.fn();
    render(
      <Provider store={store}>
        <MomentField label="When" mode={mode} value={value} onChange={onChange} />
      </Provider>,
    );
    fireEvent.press(screen.getByText(words));
    const [picker] = DateTimePickerAndroid.open.mock.lastCall;
    picker.onValueChange({}, picker.value);
    picker.onValueChange({}, picked);
    expect(onChange.mock.calls).toEqual([[value], [result]]);
  },
);
