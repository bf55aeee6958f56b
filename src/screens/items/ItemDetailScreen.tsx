import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CostCard } from '../../components/itemDetail/CostCard';
import { ItemFacts } from '../../components/itemDetail/ItemFacts';
import { RecentWears } from '../../components/itemDetail/RecentWears';
import { TrendCard } from '../../components/itemDetail/TrendCard';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { DelayedInput } from '../../components/ui/DelayedInput';
import { IconButton } from '../../components/ui/IconButton';
import { ActionRow } from '../../components/ui/ListRow';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TitleBar } from '../../components/ui/TitleBar';
import { LogBar } from '../../components/wears/LogBar';
import { useItemActions } from '../../hooks/items/useItemActions';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useScreenItem } from '../../hooks/items/useItems';
import { useLogControls } from '../../hooks/wears/useLogControls';
import { isArchived } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { joinDetails } from '../../modules/text/text';
import type { RouteProps } from '../../navigation/routes';

function ItemDetail({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatColour } = useItemLabels();
  const logControls = useLogControls([item]);
  const { archiveItem, unarchiveItem, confirmDelete } = useItemActions(item);
  const [wasRestored, setWasRestored] = useState(false);

  function restoreItem() {
    setWasRestored(true);
    return unarchiveItem();
  }

  const openShareCard = () =>
    navigation.navigate('ShareCard', { template: 'item', itemId: item.id });

  const header = (
    <TitleBar
      title={item.name}
      subtitle={joinDetails(
        item.brand,
        t(`items.categories.${item.category}`),
        formatColour(item.colour),
      )}
    >
      <IconButton icon="share-outline" label={t('share.title')} onPress={openShareCard} />
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
      />
    </TitleBar>
  );
  const logBar = <LogBar label={t('wears.log')} controls={logControls} />;
  const currentItemFooter = wasRestored ? <DelayedInput>{logBar}</DelayedInput> : logBar;
  const footer = isArchived(item) ? (
    <Button icon="arrow-undo-outline" label={t('itemDetail.restore')} onPress={restoreItem} />
  ) : (
    currentItemFooter
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll>
        <CostCard item={item} />
        <TrendCard item={item} />
        <RecentWears item={item} />
        <SectionTitle title={t('itemDetail.details')} />
        <ItemFacts item={item} />
        <ListCard>
          <ActionRow
            icon="image-outline"
            title={t('itemDetail.makeShareCard')}
            onPress={openShareCard}
          />
          {!isArchived(item) && (
            <ActionRow
              icon="archive-outline"
              title={t('itemDetail.archive')}
              detail={t('itemDetail.archiveDetail')}
              trailingIcon={null}
              onPress={archiveItem}
            />
          )}
          <ActionRow
            isDestructive
            icon="trash-outline"
            title={t('itemDetail.delete')}
            trailingIcon={null}
            onPress={confirmDelete}
          />
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}

export function ItemDetailScreen({ route }: RouteProps<'ItemDetail'>) {
  const { query, item } = useScreenItem(route.params.itemId);
  return item && query.isSuccess ? (
    <ItemDetail item={item} />
  ) : (
    <FallbackScreen header={<TitleBar title="" />} query={query} />
  );
}
