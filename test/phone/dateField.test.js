import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../../src/components/DateField.js';

/** iOS renders the picker inline. Android opens it as a dialog. */
function getPickerProps() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Date').props;
  fireEvent.press(screen.getByLabelText('Date'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('a picked date is reported as its local calendar day', () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-01-07" onChange={onChange} />);
  getPickerProps().onValueChange({}, new Date(2027, 2, 1, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});
