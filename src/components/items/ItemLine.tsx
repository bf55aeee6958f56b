import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import { getCostPerWear } from '../../modules/items/costPerWear';
import { isArchived } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { joinDetails } from '../../modules/text/text';
import { GarmentTile } from '../garments/GarmentTile';
import { Badge } from '../ui/Badge';
import { DetailLine } from '../ui/DetailLine';
import { LIST_ROW_STYLE } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CostLabel } from './CostLabel';

/** `detail` replaces the wear count under the name. */
type ItemLineProps = { item: ItemSummary; detail?: string };

/** Returns the parts of the line under an item's name, and the screen reader's label for the whole row. */
export function useItemLineText({ item, detail }: ItemLineProps) {
  const { t } = useTranslation();
  const { formatCostPerWear } = useItemLabels();
  const usage = detail ?? t('wears.count', { count: item.wearCount });
  const caption = item.brand ? [item.brand, usage] : [usage];
  const cost = formatCostPerWear(getCostPerWear(item));
  return {
    caption,
    label: joinDetails(item.name, ...caption, cost, isArchived(item) && t('items.archived')),
  };
}

type ItemLineContentProps = { item: ItemSummary; caption: string[]; trailing?: ReactNode };

/** The children of a compact item row. It ends with `trailing`, or else with the cost per wear. */
export function ItemLineContent({ item, caption, trailing }: ItemLineContentProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const cost = trailing ? null : <CostLabel costMinor={getCostPerWear(item)} />;
  return (
    <>
      <GarmentTile item={item} size={44} />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {item.name}
        </Text>
        <DetailLine parts={caption} />
        {isArchived(item) && <Badge label={t('items.archived')} />}
        {isCompact && cost}
      </Column>
      {trailing ?? (!isCompact && cost)}
    </>
  );
}

/** A compact row that opens the item. */
export const ItemLink = memo(function ItemLinkView({ item, detail }: ItemLineProps) {
  const navigation = useNavigation();
  const { caption, label } = useItemLineText({ item, detail });
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={LIST_ROW_STYLE}
    >
      <ItemLineContent item={item} caption={caption} />
    </Touchable>
  );
});
