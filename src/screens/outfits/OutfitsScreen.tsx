import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GarmentCollage } from '../../components/garments/GarmentCollage';
import { OutfitCard } from '../../components/outfits/OutfitCard';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { MessageCard } from '../../components/ui/MessageCard';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { Text } from '../../components/ui/Text';
import { TitleBar } from '../../components/ui/TitleBar';
import { useToday } from '../../hooks/dates/useToday';
import { useOutfits } from '../../hooks/outfits/useOutfits';
import { ILLUSTRATIONS } from '../../modules/garments/illustrations';
import { listCurrentItems } from '../../modules/items/item';
import { MIN_OUTFIT_ITEM_COUNT } from '../../modules/outfits/outfit';

export function OutfitsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data, query } = useOutfits({ subscribed: useIsFocused() });
  const title = t('common.tabs.Outfits');
  const plainHeader = <TitleBar variant="tab" title={title} subtitle={t('outfits.tagline')} />;
  if (!data) {
    return <FallbackScreen header={plainHeader} query={query} />;
  }

  const { outfits, itemsById } = data;
  const canAdd = listCurrentItems(itemsById).length >= MIN_OUTFIT_ITEM_COUNT;
  const addProps = {
    label: t('outfits.add'),
    disabled: !canAdd,
    onPress: () => navigation.navigate('OutfitForm'),
  };

  const listHeader = (
    <TitleBar
      variant="tab"
      title={title}
      subtitle={t('outfits.savedCount', { count: outfits.length })}
    >
      <IconButton icon="add" {...addProps} />
    </TitleBar>
  );
  const emptyState = (
    <MessageCard
      title={t('outfits.emptyTitle')}
      body={t('outfits.emptyBody')}
      illustration={<GarmentCollage items={ILLUSTRATIONS.office} height={160} />}
    >
      <Button icon="add" {...addProps} />
      {!canAdd && (
        <Text variant="caption" color="mutedText" isCentered>
          {t('outfits.addHint', { minimum: MIN_OUTFIT_ITEM_COUNT })}
        </Text>
      )}
    </MessageCard>
  );

  return (
    <Screen header={outfits.length > 0 ? listHeader : plainHeader}>
      <ScreenList
        data={outfits}
        initialNumToRender={4}
        windowSize={3}
        renderItem={({ item: outfit }) => (
          <OutfitCard outfit={outfit} isWornToday={outfit.lastLoggedOn === today} />
        )}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
