import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ILLUSTRATIONS } from '../../modules/garments/illustrations';
import { GarmentCollage } from '../garments/GarmentCollage';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';

type AddItemPromptProps = {
  title: string;
  body: string;
  illustration?: keyof typeof ILLUSTRATIONS;
  children?: ReactNode;
};

/** The empty state of a screen that needs an item. */
export function AddItemPrompt({
  title,
  body,
  illustration = 'wardrobe',
  children,
}: AddItemPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageCard
      title={title}
      body={body}
      illustration={<GarmentCollage items={ILLUSTRATIONS[illustration]} height={160} />}
    >
      <Button icon="add" label={t('items.add')} onPress={() => navigation.navigate('ItemForm')} />
      {children}
    </MessageCard>
  );
}
