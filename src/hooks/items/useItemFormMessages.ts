import { useTranslation } from 'react-i18next';
import type { Day } from '../../modules/dates/day';
import { MAX_ITEM_LENGTHS, MAX_PRIOR_WEAR_COUNT } from '../../modules/items/item';
import type { ItemFormErrors } from '../../modules/items/itemForm';
import { useFormatters } from '../settings/useFormatters';
import { useItemLabels } from './useItemLabels';

/** Returns the inline message for each entry of `errors`. */
export function useItemFormMessages(
  errors: ItemFormErrors,
  firstWornOn: Day | null,
): Record<keyof ItemFormErrors, string | undefined> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatPriceError } = useItemLabels();

  function formatLengthError(fieldName: keyof typeof MAX_ITEM_LENGTHS) {
    return errors[fieldName] && t('common.tooLong', { maxLength: MAX_ITEM_LENGTHS[fieldName] });
  }

  return {
    price: errors.price && formatPriceError(errors.price),
    name: errors.name === 'required' ? t('itemForm.nameRequired') : formatLengthError('name'),
    brand: formatLengthError('brand'),
    notes: formatLengthError('notes'),
    priorWearCount:
      errors.priorWearCount && t('itemForm.priorWearsInvalid', { maximum: MAX_PRIOR_WEAR_COUNT }),
    purchaseDate:
      errors.purchaseDate === 'afterFirstWear' && firstWornOn !== null
        ? t('itemForm.purchaseAfterWear', { date: formatDate(firstWornOn) })
        : errors.purchaseDate && t('itemForm.futurePurchase'),
  };
}
