import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../modules/items/item';
import type { Category } from '../../modules/items/item';
import { OptionSheet } from '../ui/OptionSheet';

type CategorySheetProps = {
  selectedValue: Category;
  onSelect(category: Category): void;
  onClose(): void;
};

export function CategorySheet(props: CategorySheetProps) {
  const { t } = useTranslation();
  const options = CATEGORIES.map(value => ({ value, label: t(`items.categories.${value}`) }));
  return <OptionSheet title={t('items.fields.category')} options={options} {...props} />;
}
