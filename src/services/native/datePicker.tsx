import { Platform } from 'react-native';
import type { DatePicker, InlineDatePickerProps } from '../services';
import { pickDayInDialog } from './dateDialog';
import { InlineDatePicker } from './InlineDatePicker';

/** Keeps the date picker library, a default import, from loading at launch. */
function DeferredInlineDatePicker(props: InlineDatePickerProps) {
  return <InlineDatePicker {...props} />;
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', pickDay: pickDayInDialog }
    : { kind: 'inline', Control: DeferredInlineDatePicker };
