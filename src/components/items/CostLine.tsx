import { useTranslation } from 'react-i18next';
import { CountingAmount } from '../ui/CountingAmount';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type CostLineProps = { costMinor: number | null; detail?: string };

/** "£1.20 / wear · `detail`", or the unworn flag in place of the amount. */
export function CostLine({ costMinor, detail }: CostLineProps) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="mutedText">
      {costMinor === null ? (
        <>
          <Icon name="sparkles" size={13} color="accent" />{' '}
          <Text variant="label" color="accent">
            {t('items.notWorn')}
          </Text>
        </>
      ) : (
        <>
          <Text variant="amount" color="success">
            <CountingAmount amountMinor={costMinor} />
          </Text>{' '}
          {t('items.perWearSuffix')}
        </>
      )}
      {detail ? ` · ${detail}` : null}
    </Text>
  );
}
