import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../hooks/dates/useToday';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { getCostPerWear } from '../../modules/items/costPerWear';
import { isArchived, isFree } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { countDaysOwned } from '../../modules/items/ownership';
import { GarmentTile } from '../garments/GarmentTile';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function CostCard({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const today = useToday();
  const tileSize = Math.min(112, useWindowDimensions().width * 0.29);
  const costMinor = getCostPerWear(item);
  const nextCostMinor = getCostPerWear({ ...item, wearCount: item.wearCount + 1 }) ?? 0;

  function getOutlook(): string | null {
    if (isArchived(item)) {
      return null;
    }
    if (costMinor === null) {
      return t('itemDetail.firstOuting');
    }
    return nextCostMinor < costMinor
      ? t('itemDetail.nextWear', { amount: formatMoney(nextCostMinor) })
      : null;
  }
  const outlook = getOutlook();

  return (
    <Card variant="highlight">
      <Row gap="lg">
        <GarmentTile item={item} size={tileSize} />
        <Column isFlexible gap="xs">
          <Text variant="overline" color="mutedText">
            {t(isArchived(item) ? 'itemDetail.finalCostPerWear' : 'itemDetail.costPerWear')}
          </Text>
          {costMinor === null ? (
            <Text variant="header">{t('items.notWorn')}</Text>
          ) : (
            <Figure amountMinor={costMinor} />
          )}
          {outlook && (
            <Text variant="label" color="success">
              {outlook}
            </Text>
          )}
          {isFree(item) && <Badge label={t('items.free')} />}
          {isArchived(item) && <Badge label={t('items.archived')} />}
        </Column>
      </Row>
      <FactRow
        facts={[
          { label: t('itemDetail.wears'), value: formatCount(item.wearCount) },
          { label: t('items.fields.price'), value: formatMoney(item.priceMinor) },
          { label: t('itemDetail.daysOwned'), value: formatCount(countDaysOwned(item, today)) },
        ]}
      />
    </Card>
  );
}
