import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { currentLanguage } from '@/lib/i18n/language';
import { translator } from '@/locales/translator';

/** Moves the system's open picker to a face and confirms it. Answers with the face that it first showed. */
export function turnPicker(face: Date): Date {
  if (Platform.OS === 'android') {
    const [dialog] = jest.mocked(DateTimePickerAndroid).open.mock.lastCall ?? [];
    if (!dialog) throw new Error('No picker is open');
    act(() => dialog.onValueChange?.({ nativeEvent: { timestamp: face.getTime(), utcOffset: 0 } }, face));
    return dialog.value;
  }
  const picker = screen.UNSAFE_getByType('DateTimePicker' as never);
  const shown = picker.props.value as Date;
  fireEvent(picker, 'valueChange', {}, face);
  fireEvent.press(screen.getByRole('button', { name: translator(currentLanguage())('common.done') }));
  return shown;
}
