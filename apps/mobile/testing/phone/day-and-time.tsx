import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { cloneElement, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { turnPicker } from '@/testing/pickers';
import { DayField } from '@/components/DayField';
import { TimeField } from '@/components/TimeField';

const wrapper = ({ children }: { children: ReactNode }) => (
  <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>{children}</SafeAreaInsetsContext>
);

/** Opens the field, renders it again as each tick of the clock does, and turns the picker. Gives the face that it first showed. */
function pick(field: ReactElement, face: Date): Date {
  render(field, { wrapper });
  fireEvent.press(screen.getByRole('button'));
  screen.rerender(cloneElement(field));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  return turnPicker(face);
}

test.each([
  [0, 15],
  [23, 30],
])('10 March picked at %i:%i on a phone in New York is 10 March', (hours, minutes) => {
  const onChange = jest.fn();
  const shown = pick(
    <DayField label="Day" value="2027-03-08" onChange={onChange} />,
    new Date(2027, 2, 10, hours, minutes),
  );
  expect(shown.getDate()).toBe(8);
  expect(onChange.mock.calls).toEqual([['2027-03-10']]);
});

test('07:00 on the picker’s face is 07:00 in Nouakchott', () => {
  const onChange = jest.fn();
  const shown = pick(<TimeField label="Time" value="21:30" onChange={onChange} />, new Date(2027, 2, 10, 7, 0));
  expect([shown.getHours(), shown.getMinutes()]).toEqual([21, 30]);
  expect(onChange.mock.calls).toEqual([['07:00']]);
});
