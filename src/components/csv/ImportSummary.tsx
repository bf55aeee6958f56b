import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/settings/useFormatters';
import type { ImportPlan } from '../../modules/csv/importPlan';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

type ImportSummaryProps = { plan: ImportPlan; totalRowNumbers: number[] };

export function ImportSummary({ plan: { items, rows }, totalRowNumbers }: ImportSummaryProps) {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const totalValueMinor = items.reduce((sum, item) => sum + item.priceMinor, 0);
  return (
    <Card variant="highlight">
      <Column accessible>
        <Text variant="overline" color="mutedText">
          {t('csv.review.ready')}
        </Text>
        <Text variant="title">{t('items.count', { count: items.length })}</Text>
        {totalRowNumbers.length > 0 && (
          <Text variant="caption" color="mutedText" numberOfLines={3}>
            {t('csv.review.totalRows', {
              count: totalRowNumbers.length,
              rowNumbers: totalRowNumbers.join(', '),
            })}
          </Text>
        )}
      </Column>
      <FactRow
        facts={[
          { label: t('csv.review.rowCount'), value: formatCount(rows.length) },
          { label: t('csv.review.leftOutCount'), value: formatCount(rows.length - items.length) },
          { label: t('csv.review.totalValue'), value: formatMoney(totalValueMinor) },
        ]}
      />
    </Card>
  );
}
