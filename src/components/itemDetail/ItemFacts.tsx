import { useTranslation } from 'react-i18next';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { toDay } from '../../modules/dates/day';
import type { ItemSummary } from '../../modules/items/item';
import { Card } from '../ui/Card';
import { SpreadRow } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Every field that has a value, in full. */
export function ItemFacts({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatColour } = useItemLabels();
  const facts = [
    { label: t('items.fields.name'), value: item.name },
    { label: t('items.fields.brand'), value: item.brand },
    { label: t('items.fields.category'), value: t(`items.categories.${item.category}`) },
    { label: t('items.fields.colour'), value: formatColour(item.colour) },
    {
      label: t('items.fields.purchaseDate'),
      value: item.purchaseDate && formatDate(item.purchaseDate),
    },
    { label: t('itemDetail.addedOn'), value: formatDate(toDay(item.createdAt)) },
    { label: t('items.archived'), value: item.archivedAt && formatDate(toDay(item.archivedAt)) },
    { label: t('items.fields.notes'), value: item.notes },
  ];
  return (
    <Card>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }) => (
          <SpreadRow key={label} accessible aria-label={`${label}: ${value}`}>
            <Text variant="smallBody" color="mutedText">
              {label}
            </Text>
            <Text variant="smallBody">{value}</Text>
          </SpreadRow>
        ))}
    </Card>
  );
}
