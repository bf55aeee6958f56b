import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/settings/useFormatters';
import type { Totals } from '../../modules/stats/stats';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Figure } from '../ui/Figure';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function TotalsCard({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const { averageCost, overallCost } = totals;
  return (
    <Card variant="highlight">
      <Column gap={averageCost === null ? 'xs' : undefined}>
        <Text variant="overline" color="mutedText">
          {t('stats.averageCost')}
        </Text>
        {averageCost === null ? (
          <Text variant="header">{t('stats.noWearsTitle')}</Text>
        ) : (
          <Figure amountMinor={averageCost} />
        )}
        <Text variant="caption" color="mutedText">
          {overallCost === null
            ? t('stats.noWearsBody')
            : t('stats.overallCost', { amount: formatMoney(overallCost) })}
        </Text>
      </Column>
      <FactRow
        facts={[
          { label: t('stats.items'), value: formatCount(totals.itemCount) },
          { label: t('stats.totalWears'), value: formatCount(totals.wearCount) },
          { label: t('stats.totalValue'), value: formatMoney(totals.valueMinor) },
        ]}
      />
    </Card>
  );
}
