import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import { useIsNarrow } from '../../hooks/shared/useIsNarrow';
import { getItemColour } from '../../modules/items/colours';
import { getCostPerWear } from '../../modules/items/costPerWear';
import { isArchived, isFree } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { joinDetails } from '../../modules/text/text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { GarmentTile } from '../garments/GarmentTile';
import { CostLine } from '../items/CostLine';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DetailLine } from '../ui/DetailLine';
import { PillButton } from '../ui/PillButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ItemRowProps = {
  item: ItemSummary;
  isWornToday: boolean;
  onOpen(item: ItemSummary): void;
  onAddWear(item: ItemSummary): void;
};

export const ItemRow = memo(function ItemRowView({
  item,
  isWornToday,
  onOpen,
  onAddWear,
}: ItemRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const { formatCostPerWear } = useItemLabels();
  const { name } = item;
  const costMinor = getCostPerWear(item);
  const description = [item.brand, t(`items.categories.${item.category}`)].filter(Boolean);
  const wearCountLabel = t('wears.count', { count: item.wearCount });
  const freeLabel = isFree(item) && t('items.free');

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard, !isCompact && styles.inlineCard]}>
      <Touchable
        label={joinDetails(
          name,
          ...description,
          formatCostPerWear(costMinor),
          wearCountLabel,
          freeLabel,
        )}
        onPress={() => onOpen(item)}
        style={[styles.summary, isNarrow && styles.narrowSummary, !isCompact && styles.flexible]}
      >
        <GarmentTile item={item} size={isNarrow ? 44 : 56} />
        <View style={[styles.text, styles.flexible]}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.description}>
            <View style={[styles.colourDot, { backgroundColor: getItemColour(item) }]} />
            <DetailLine parts={description} maxLineCount={1} />
          </View>
          <CostLine costMinor={costMinor} detail={wearCountLabel} />
          {freeLabel && <Badge label={freeLabel} />}
        </View>
      </Touchable>
      {isArchived(item) ? (
        <View>
          <Badge label={t('items.archived')} />
        </View>
      ) : (
        <PillButton
          text={t('wardrobe.addWear')}
          label={t(isWornToday ? 'wardrobe.addAnotherWearLabel' : 'wardrobe.addWearLabel', {
            name,
          })}
          isDone={isWornToday}
          onPress={() => onAddWear(item)}
        />
      )}
    </Card>
  );
});

const useStyles = createStyleHook(palette => ({
  card: { gap: SPACING.sm, padding: SPACING.md, marginBottom: 10 },
  narrowCard: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  narrowSummary: { gap: SPACING.sm },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexible: { flex: 1 },
  text: { gap: 1 },
  description: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  colourDot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.switchTrack,
  },
}));
