import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { insertItems, updateItem } from '../../db/itemRepository';
import type { Db } from '../../db/db';
import { listCurrentItems } from '../../modules/items/item';
import type { ItemFields, ItemSummary } from '../../modules/items/item';
import {
  createItemFormValues,
  hasDuplicateName,
  parseItemForm,
} from '../../modules/items/itemForm';
import type { ItemFormErrors, ItemFormValues } from '../../modules/items/itemForm';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { clearFilter } from '../../store/wardrobeViewStore';
import { useSaveChange } from '../data/useSaveChange';
import { useFormatters } from '../settings/useFormatters';
import { useFormExit } from '../shared/useFormExit';
import { useItemFormMessages } from './useItemFormMessages';
import { useItems } from './useItems';

export type ItemForm = ReturnType<typeof useItemForm>;

type ItemFormOptions = { item?: ItemSummary; draft?: Partial<ItemFields>; onSaved(): void };

/** Edits `item`, or creates a new item that starts from `draft`. */
export function useItemForm({ item, draft = {}, onSaved }: ItemFormOptions) {
  const { t } = useTranslation();
  const services = useServices();
  const saveChange = useSaveChange();
  const itemsById = useItems().data;
  const { currencySymbol, formatPriceInput } = useFormatters();

  const [initialValues] = useState(() => createItemFormValues(item ?? draft, formatPriceInput));
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<ItemFormErrors>({});
  const [rejection, setRejection] = useState({ fieldName: '', count: 0 });
  const { submit } = useFormExit(JSON.stringify(values) !== JSON.stringify(initialValues), onSaved);
  const messages = useItemFormMessages(errors, item?.firstWornOn ?? null);

  // A snapshot, so that saving does not make the new item a duplicate of itself.
  const [otherItems] = useState(() =>
    itemsById ? listCurrentItems(itemsById).filter(other => other.id !== item?.id) : [],
  );
  const isDuplicateName = useMemo(
    () => hasDuplicateName(values.name, otherItems),
    [otherItems, values.name],
  );

  async function writeItem(db: Db, fields: ItemFields): Promise<string[]> {
    if (!item) {
      return insertItems(db, services, [fields]);
    }
    await updateItem(db, services, item.id, fields);
    return [item.id];
  }

  async function saveItem(): Promise<boolean> {
    const context = {
      today: services.clock.getToday(),
      firstWornOn: item?.firstWornOn ?? null,
      currencySymbol,
    };
    const { fields, errors: newErrors } = parseItemForm(values, context);
    setErrors(newErrors);
    if (fields === null) {
      const [fieldName = ''] = Object.entries(newErrors).find(([, error]) => error) ?? [];
      setRejection({ fieldName, count: rejection.count + 1 });
      return false;
    }
    const saved = await saveChange({
      write: db => writeItem(db, fields),
      scope: itemIds => ({ itemIds }),
      onCommit: () =>
        showToast({
          message: t(item ? 'itemForm.updated' : 'itemForm.added', { name: fields.name }),
        }),
    });
    if (saved && !item) {
      // A filter could hide the new item, which invites adding it twice.
      clearFilter();
    }
    return saved !== null;
  }

  return {
    values,
    isDuplicateName,
    hasDetailError: Boolean(
      errors.brand ?? errors.purchaseDate ?? errors.priorWearCount ?? errors.notes,
    ),
    setValue<Name extends keyof ItemFormValues>(fieldName: Name, value: ItemFormValues[Name]) {
      setValues(current => ({ ...current, [fieldName]: value }));
      setErrors(current => ({ ...current, [fieldName]: undefined }));
    },
    /** Returns the label and error of a field. A rejected save scrolls to its first error. */
    getFieldProps: (fieldName: keyof ItemFormErrors) => ({
      label: t(`items.fields.${fieldName}`),
      error: messages[fieldName],
      revealKey: errors[fieldName] && rejection.fieldName === fieldName ? rejection.count : false,
    }),
    save: () => submit(saveItem),
  };
}
