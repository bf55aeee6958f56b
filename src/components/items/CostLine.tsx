import { useTranslation } from 'react-i18next';
import { CountingAmount } from '../ui/CountingAmount';
import { DetailLine } from '../ui/DetailLine';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type CostLineProps = { costMinor: number | null; detail?: string };

/** "£1.20 / wear · `detail`", or the unworn flag in place of the amount. */
export function CostLine({ costMinor, detail }: CostLineProps) {
  const { t } = useTranslation();
  const cost =
    costMinor === null ? (
      <Text variant="label" color="accent">
        <Icon name="sparkles" size={13} color="accent" /> {t('items.notWorn')}
      </Text>
    ) : (
      <>
        <Text variant="amount" color="success">
          <CountingAmount amountMinor={costMinor} />
        </Text>{' '}
        {t('items.perWearSuffix')}
      </>
    );
  return <DetailLine parts={detail ? [cost, detail] : [cost]} />;
}
