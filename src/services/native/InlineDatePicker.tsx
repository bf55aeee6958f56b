import DateTimePicker from '@react-native-community/datetimepicker';
import type { InlineDatePickerProps } from '../services';
import { toPickerDates } from './pickerDates';
import { toSystemDay } from './systemTimeZone';

/** The iOS calendar control. It reports every change and has no confirm button. */
export function InlineDatePicker({
  onChange,
  colorScheme,
  accentColor,
  ...request
}: InlineDatePickerProps) {
  return (
    <DateTimePicker
      {...toPickerDates(request)}
      mode="date"
      display="inline"
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toSystemDay(date))}
    />
  );
}
