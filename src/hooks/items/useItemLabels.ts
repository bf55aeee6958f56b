import { useTranslation } from 'react-i18next';
import { isPaletteColour } from '../../modules/items/colours';
import { MAX_PRICE_MINOR } from '../../modules/money/price';
import type { PriceError } from '../../modules/money/price';
import { useFormatters } from '../settings/useFormatters';

const EXAMPLE_PRICE_MINOR = 124_950;

export function useItemLabels() {
  const { t } = useTranslation();
  const { formatMoney, formatPriceInput } = useFormatters();
  return {
    formatColour: (colour: string | null) =>
      colour !== null && isPaletteColour(colour) ? t(`items.colours.${colour}`) : colour,
    /** "£1.20 per wear", or "Not worn yet" for null. */
    formatCostPerWear: (costMinor: number | null) =>
      costMinor === null
        ? t('items.notWorn')
        : t('items.perWear', { amount: formatMoney(costMinor) }),
    formatPriceError: (error: PriceError) =>
      t(`items.priceErrors.${error}`, {
        example: formatPriceInput(EXAMPLE_PRICE_MINOR),
        maximum: formatMoney(MAX_PRICE_MINOR),
      }),
  };
}
