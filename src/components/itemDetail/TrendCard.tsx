import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/dates/useToday';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { useDailyWearCounts } from '../../hooks/wears/useWearQueries';
import { buildCostHistory } from '../../modules/items/costHistory';
import { isArchived, isFree } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { getNextCostTarget } from '../../modules/items/milestones';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SpreadRow } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CostChart } from './CostChart';

/** The next round figure and the chart of cost per wear. Renders nothing when it has neither. */
export function TrendCard({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const dailyCounts = useDailyWearCounts(item.id).data;
  const points = useMemo(
    () => buildCostHistory(item, dailyCounts ?? [], today),
    [dailyCounts, item, today],
  );
  const target = isArchived(item) ? null : getNextCostTarget(item);
  const hasChart = item.firstWornOn !== item.lastWornOn;
  if (isFree(item) || (!target && !hasChart)) {
    return null;
  }
  return (
    <Card>
      <SpreadRow>
        <Text role="heading" variant="rowTitle">
          {target
            ? t('itemDetail.nextTarget', { amount: formatMoney(target.costMinor) })
            : t('itemDetail.chartTitle')}
        </Text>
        {target && (
          <Text variant="caption" color="mutedText">
            {t('itemDetail.wearsToGo', { count: target.remainingWearCount })}
          </Text>
        )}
      </SpreadRow>
      <CostChart points={points} />
      {target && !hasChart && (
        <ProgressBar fraction={item.wearCount / (item.wearCount + target.remainingWearCount)} />
      )}
    </Card>
  );
}
