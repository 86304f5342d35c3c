import { expect, it, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeField } from '../DateTimeField';

it("hands the picker a clock reading that the phone's zone cannot shift", () => {
  const open = jest.mocked(DateTimePickerAndroid.open);
  const onChange = jest.fn();
  render(
    <DateTimeField
      label="Starts"
      value="2027-03-14T02:30"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Starts, time: 02:30' }));
  const picker = open.mock.calls[0]?.[0];
  expect(picker).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2027-03-14T02:30Z'),
  });

  const picked = new Date('2027-03-14T09:05Z');
  picker?.onValueChange?.(
    { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } },
    picked,
  );
  expect(onChange).toHaveBeenCalledWith('2027-03-14T09:05');
});
