import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { TitleBar } from '../../components/ui/TitleBar';
import { AddItemPrompt } from '../../components/wardrobe/AddItemPrompt';
import { WardrobeList } from '../../components/wardrobe/WardrobeList';
import { useItems } from '../../hooks/items/useItems';

export function WardrobeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useItems();
  const header = (
    <TitleBar variant="tab" title={t('common.tabs.Wardrobe')} subtitle={t('wardrobe.tagline')} />
  );

  if (!query.isSuccess) {
    return <FallbackScreen header={header} query={query} />;
  }
  if (query.data.size > 0) {
    return <WardrobeList itemsById={query.data} />;
  }
  return (
    <Screen header={header}>
      <ScreenScroll>
        <AddItemPrompt title={t('wardrobe.emptyTitle')} body={t('wardrobe.emptyBody')}>
          <Button
            variant="link"
            label={t('common.importCsv')}
            onPress={() => navigation.navigate('Import')}
          />
        </AddItemPrompt>
      </ScreenScroll>
    </Screen>
  );
}
