import { useTranslation } from 'react-i18next';
import { GarmentCollage } from '../../components/garments/GarmentCollage';
import { ItemChecklist } from '../../components/items/ItemChecklist';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { InlineError } from '../../components/ui/InlineError';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { TextField } from '../../components/ui/TextField';
import { TitleBar } from '../../components/ui/TitleBar';
import { useOutfitForm } from '../../hooks/outfits/useOutfitForm';
import type { OutfitFormOptions } from '../../hooks/outfits/useOutfitForm';
import { useOutfits } from '../../hooks/outfits/useOutfits';
import { MAX_OUTFIT_ITEM_COUNT } from '../../modules/outfits/outfit';
import type { RouteProps } from '../../navigation/routes';

function OutfitForm({ title, ...options }: OutfitFormOptions & { title: string }) {
  const { t } = useTranslation();
  const form = useOutfitForm(options);
  const subtitle = t('outfits.selectedCount', {
    count: form.members.length,
    maximum: MAX_OUTFIT_ITEM_COUNT,
  });

  const header = (
    <TitleBar variant="form" title={title} subtitle={subtitle}>
      {form.remove && (
        <IconButton icon="trash-outline" label={t('outfits.delete')} onPress={form.remove} />
      )}
    </TitleBar>
  );
  const footer = (
    <Column gap="sm">
      <InlineError message={form.itemsMessage} />
      <Button label={t('common.save')} onPress={form.save} />
    </Column>
  );

  return (
    <Screen header={header} footer={footer}>
      <ItemChecklist
        items={form.candidates}
        selectedIds={form.selectedIds}
        onToggle={form.toggleItem}
      >
        <GarmentCollage items={form.members.slice(0, MAX_OUTFIT_ITEM_COUNT)} height={124} />
        <TextField
          label={t('outfits.name')}
          placeholder={t('outfits.namePlaceholder')}
          value={form.name}
          onChangeText={form.setName}
          error={form.nameMessage}
          revealKey={form.nameMessage ? form.saveAttemptCount : false}
          returnKeyType="done"
        />
      </ItemChecklist>
    </Screen>
  );
}

export function OutfitFormScreen({ navigation, route }: RouteProps<'OutfitForm'>) {
  const { t } = useTranslation();
  const { presetId, itemIds = [] } = route.params ?? {};
  const { data, query } = useOutfits();
  const title = t(presetId ? 'outfits.editTitle' : 'outfits.add');
  if (!data) {
    return <FallbackScreen header={<TitleBar variant="form" title={title} />} query={query} />;
  }
  return (
    <OutfitForm
      title={title}
      presetId={presetId}
      initialFields={data.outfits.find(outfit => outfit.id === presetId) ?? { name: '', itemIds }}
      itemsById={data.itemsById}
      onClose={navigation.goBack}
    />
  );
}
