import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { MIN_OUTFIT_ITEM_COUNT } from '../../modules/outfits/outfit';
import type { Outfit } from '../../modules/outfits/outfit';
import { GarmentCollage } from '../garments/GarmentCollage';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function OutfitSummary({ outfit }: { outfit: Outfit }) {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const { members, costPerWear, unwornCount } = outfit;
  return (
    <Card>
      <GarmentCollage items={members} height={members.length > 5 ? 180 : 128} />
      <FactRow
        facts={[
          {
            label: t('outfits.facts.costPerWear'),
            value: costPerWear === null ? t('items.notWorn') : formatMoney(costPerWear),
          },
          { label: t('outfits.facts.logCount'), value: formatCount(outfit.logCount) },
          { label: t('outfits.facts.itemCount'), value: formatCount(members.length) },
        ]}
      />
      {costPerWear !== null && unwornCount > 0 && (
        <Badge label={t('outfits.unwornCount', { count: unwornCount })} />
      )}
      {!outfit.isLoggable && (
        <Column gap="xs">
          <Badge label={t('outfits.needsItems')} />
          <Text variant="caption" color="mutedText">
            {t('outfits.needsItemsHint', { minimum: MIN_OUTFIT_ITEM_COUNT })}
          </Text>
        </Column>
      )}
    </Card>
  );
}
