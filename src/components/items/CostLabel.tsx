import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The amount at the end of a row, or the unworn flag. The wrapper keeps it from shrinking. */
export function CostLabel({ costMinor }: { costMinor: number | null }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Column>
      <Text
        variant={costMinor === null ? 'label' : 'amount'}
        color={costMinor === null ? 'accent' : 'success'}
      >
        {costMinor === null ? t('items.notWorn') : formatMoney(costMinor)}
      </Text>
    </Column>
  );
}
