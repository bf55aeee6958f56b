import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { isFree } from '../../modules/items/item';
import { Text } from '../ui/Text';

export function PriceText({ priceMinor }: { priceMinor: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Text variant="amount">
      {isFree({ priceMinor }) ? t('items.free') : formatMoney(priceMinor)}
    </Text>
  );
}
