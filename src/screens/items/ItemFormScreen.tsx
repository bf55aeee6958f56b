import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ColourField } from '../../components/itemForm/ColourField';
import { MoreDetails } from '../../components/itemForm/MoreDetails';
import { PriceCard } from '../../components/itemForm/PriceCard';
import { Button } from '../../components/ui/Button';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { TextField } from '../../components/ui/TextField';
import type { TextInputHandle } from '../../components/ui/TextInput';
import { TitleBar } from '../../components/ui/TitleBar';
import { useToday } from '../../hooks/dates/useToday';
import { useItemForm } from '../../hooks/items/useItemForm';
import { useItems } from '../../hooks/items/useItems';
import { CATEGORIES } from '../../modules/items/item';
import { getTrackingStart } from '../../modules/items/ownership';
import type { RouteProps } from '../../navigation/routes';

export function ItemFormScreen({ navigation, route }: RouteProps<'ItemForm'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { itemId, draft } = route.params ?? {};
  const itemsById = useItems().data;
  const item = itemId === undefined ? undefined : itemsById?.get(itemId);
  // A draft comes from "Before you buy", which has done its job once the item is saved.
  const form = useItemForm({
    item,
    draft,
    onSaved: draft ? navigation.popToTop : navigation.goBack,
  });
  const nameInputRef = useRef<TextInputHandle>(null);
  const hasPrice = (item ?? draft)?.priceMinor !== undefined;

  return (
    <Screen
      header={
        <TitleBar variant="form" title={t(item ? 'itemForm.editTitle' : 'itemForm.newTitle')} />
      }
      footer={<Button label={t('common.save')} onPress={form.save} />}
    >
      <ScreenScroll>
        <PriceCard
          form={form}
          autoFocus={!hasPrice}
          onSubmit={() => nameInputRef.current?.focus()}
        />
        <TextField
          {...form.getFieldProps('name')}
          ref={nameInputRef}
          hint={form.isDuplicateName ? t('itemForm.duplicateName') : undefined}
          placeholder={t('itemForm.namePlaceholder')}
          value={form.values.name}
          onChangeText={text => form.setValue('name', text)}
          autoFocus={hasPrice && !item}
          returnKeyType="done"
        />
        <Field label={t('items.fields.category')}>
          <ChipGroup>
            {CATEGORIES.map(category => (
              <Chip
                key={category}
                label={t(`items.categories.${category}`)}
                isSelected={category === form.values.category}
                onPress={() => form.setValue('category', category)}
              />
            ))}
          </ChipGroup>
        </Field>
        <ColourField
          value={form.values.colour}
          onChange={colour => form.setValue('colour', colour)}
        />
        <MoreDetails form={form} trackingStart={item ? getTrackingStart(item) : today} />
      </ScreenScroll>
    </Screen>
  );
}
