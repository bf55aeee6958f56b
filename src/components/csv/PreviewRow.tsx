import { useTranslation } from 'react-i18next';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormatters } from '../../hooks/settings/useFormatters';
import type { PlannedItem } from '../../modules/csv/importPlan';
import { joinDetails } from '../../modules/text/text';
import { GarmentTile } from '../garments/GarmentTile';
import { LIST_ROW_STYLE } from '../ui/ListRow';
import { Column, Row, SpreadRow } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PriceText } from './PriceText';

/** An item as it will be stored. */
export function PreviewRow({ item }: { item: PlannedItem }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatColour } = useItemLabels();
  const lines = [
    joinDetails(item.brand, t(`items.categories.${item.category}`), formatColour(item.colour)),
    joinDetails(
      t('wears.count', { count: item.priorWearCount }),
      item.purchaseDate && formatDate(item.purchaseDate),
      item.isArchived && t('items.archived'),
    ),
    item.notes,
  ];
  return (
    <Row accessible style={LIST_ROW_STYLE}>
      <GarmentTile item={item} size={48} />
      <Column isFlexible>
        <SpreadRow>
          <Text variant="strong" numberOfLines={2}>
            {item.name}
          </Text>
          <PriceText priceMinor={item.priceMinor} />
        </SpreadRow>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" color="mutedText" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
