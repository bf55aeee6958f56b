import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Day } from '../../modules/dates/day';
import { useServices } from '../../services/ServicesContext';
import { showDateSheet } from '../../store/dateSheetStore';
import type { DateSheetRequest } from '../../store/dateSheetStore';
import { showErrorToast } from '../../store/toastStore';

/** Returns a function that opens the platform's date picker. It resolves with null on cancel. */
export function usePickDay(): (request: DateSheetRequest) => Promise<Day | null> {
  const { t } = useTranslation();
  const { datePicker, logError } = useServices();
  return async request => {
    Keyboard.dismiss();
    if (datePicker.kind === 'inline') {
      return showDateSheet(request);
    }
    try {
      return await datePicker.pickDay(request);
    } catch (error) {
      logError(error);
      showErrorToast(t('common.datePickerFailed'));
      return null;
    }
  };
}
