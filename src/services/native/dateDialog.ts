import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { Day } from '../../modules/dates/day';
import type { DateRequest } from '../services';
import { toPickerDates } from './pickerDates';
import { toSystemDay } from './systemTimeZone';

let isDialogOpen = false;

/** Opens Android's date dialog. Resolves with null on cancel, or when it is already open. */
export async function pickDayInDialog(request: DateRequest): Promise<Day | null> {
  // A second `open` call while the dialog is visible never calls back.
  if (isDialogOpen) {
    return null;
  }
  isDialogOpen = true;
  try {
    return await new Promise<Day | null>((resolve, reject) => {
      DateTimePickerAndroid.open({
        ...toPickerDates(request),
        mode: 'date',
        onValueChange: (_event, date) => resolve(toSystemDay(date)),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    });
  } finally {
    isDialogOpen = false;
  }
}
