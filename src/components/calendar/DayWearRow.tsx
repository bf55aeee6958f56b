import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayRow } from '../../hooks/calendar/useCalendar';
import { useDeleteWears } from '../../hooks/wears/useDeleteWears';
import type { ItemSummary } from '../../modules/items/item';
import { validateOutfitItems } from '../../modules/outfits/outfit';
import type { WearEntry } from '../../modules/wears/wear';
import { showDialog } from '../../store/dialogStore';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { ItemLineContent, useItemLineText } from '../items/ItemLine';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LIST_ROW_STYLE } from '../ui/ListRow';
import { Row, SpreadRow } from '../ui/Stack';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Text } from '../ui/Text';

function RemoveOutfitButton({ name, wears }: { name: string; wears: WearEntry[] }) {
  const { t } = useTranslation();
  const deleteWears = useDeleteWears();

  async function confirmRemoval() {
    const choice = await showDialog({
      title: t('calendar.removeOutfitTitle', { name }),
      message: t('calendar.removeOutfitMessage', { count: wears.length }),
      choices: [{ value: 'remove', label: t('calendar.removeOutfit'), variant: 'destructive' }],
    });
    if (choice) {
      await deleteWears(
        wears.map(wear => wear.id),
        wears.map(wear => wear.itemId),
      );
    }
  }

  return (
    <Button
      variant="link"
      label={t('calendar.removeOutfit')}
      accessibilityHint={name}
      onPress={confirmRemoval}
    />
  );
}

function SaveAsOutfitButton({ items }: { items: ItemSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (validateOutfitItems(items) !== null) {
    return null;
  }
  const itemIds = items.map(item => item.id);
  return (
    <Button
      variant="link"
      label={t('outfits.saveAsOutfit')}
      onPress={() => navigation.navigate('OutfitForm', { itemIds })}
    />
  );
}

function GroupHeading({ group, groupItems }: Pick<DayRow, 'group' | 'groupItems'>) {
  const { t } = useTranslation();
  const { outfitName, wears } = group;
  return (
    <SpreadRow style={styles.heading}>
      <Row style={styles.title}>
        <Icon
          name={outfitName === null ? 'shirt-outline' : 'layers-outline'}
          size={18}
          color="mutedText"
        />

        <Text role="heading" variant="label" color="mutedText" numberOfLines={2}>
          {outfitName ?? t('calendar.looseItems')}
        </Text>
      </Row>
      {outfitName === null ? (
        <SaveAsOutfitButton items={groupItems} />
      ) : (
        <RemoveOutfitButton name={outfitName} wears={wears} />
      )}
    </SpreadRow>
  );
}

/** One wear of the selected day. The first of a group carries the group's heading. */
export function DayWearRow({ id, item, index, group, groupItems }: DayRow) {
  const deleteWears = useDeleteWears();
  const { caption, label } = useItemLineText({ item });
  const segmentCount = group.wears.length + 1;
  return (
    <View style={index === group.wears.length - 1 && styles.lastRow}>
      {index === 0 && (
        <CardSegment index={0} count={segmentCount}>
          <GroupHeading group={group} groupItems={groupItems} />
        </CardSegment>
      )}
      <CardSegment index={index + 1} count={segmentCount}>
        <SwipeToDelete label={label} onDelete={() => deleteWears([id], [item.id])}>
          <View style={LIST_ROW_STYLE}>
            <ItemLineContent item={item} caption={caption} />
          </View>
        </SwipeToDelete>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  title: { maxWidth: '100%', minHeight: MIN_TARGET_SIZE },
  lastRow: { marginBottom: SPACING.md },
});
