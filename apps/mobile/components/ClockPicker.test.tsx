import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { turnPicker } from '@/testing/pickers';
import { DayField } from './DayField';
import { TimeField } from './TimeField';

/** Opens the field and moves the system's picker to a face. Answers with the face that it first showed. */
function pick(field: ReactNode, face: Date): Date {
  render(<SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>{field}</SafeAreaInsetsContext>);
  fireEvent.press(screen.getByRole('button'));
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
