import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareCardPreview } from '../../components/share/ShareCardPreview';
import { ItemSubjectSheet, OutfitSubjectSheet } from '../../components/share/SubjectSheet';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ActionRow, SwitchRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TitleBar } from '../../components/ui/TitleBar';
import { useOutfits } from '../../hooks/outfits/useOutfits';
import { useShareCard } from '../../hooks/share/useShareCard';
import { listCurrentItems } from '../../modules/items/item';
import type { ItemsById } from '../../modules/items/item';
import type { Outfit } from '../../modules/outfits/outfit';
import { SHARE_TEMPLATES } from '../../modules/share/shareCard';
import type { ShareSelection } from '../../modules/share/shareCard';
import type { RouteProps } from '../../navigation/routes';

type CardEditorProps = {
  initialSelection: ShareSelection;
  itemsById: ItemsById;
  outfits: Outfit[];
};

function CardEditor({ initialSelection, itemsById, outfits }: CardEditorProps) {
  const { t } = useTranslation();
  const card = useShareCard(initialSelection, itemsById, outfits);
  const [isChoosing, setIsChoosing] = useState(false);
  const { content, selection, updateSelection } = card;
  const { template } = selection;
  const chooseLabel = template !== 'wardrobe' && t(`share.chooseSubject.${template}`);
  const openSheet = () => setIsChoosing(true);
  const closeSheet = () => setIsChoosing(false);

  function renderMissingSubject() {
    if (template === 'outfit' && outfits.length === 0) {
      return (
        <MessageCard
          icon="layers-outline"
          title={t('share.needsOutfitTitle')}
          body={t('share.needsOutfitBody')}
        />
      );
    }
    if (!chooseLabel || (template === 'item' && listCurrentItems(itemsById).length === 0)) {
      return (
        <MessageCard
          icon="shirt-outline"
          title={t('share.needsItemTitle')}
          body={t('share.needsItemBody')}
        />
      );
    }
    return (
      <MessageCard
        icon="image-outline"
        title={t(`share.templates.${template}`)}
        body={t('share.chooseBody')}
      >
        <Button variant="secondary" label={chooseLabel} onPress={openSheet} />
      </MessageCard>
    );
  }

  return (
    <Screen
      header={<TitleBar title={t('share.title')} />}
      footer={
        <Button
          icon="share-outline"
          label={t('share.share')}
          disabled={!content}
          onPress={card.share}
        />
      }
    >
      <ScreenScroll>
        <SegmentedControl
          options={SHARE_TEMPLATES.map(value => ({ value, label: t(`share.templates.${value}`) }))}
          selectedValue={template}
          onSelect={value => updateSelection({ template: value })}
        />
        {content ? (
          <ShareCardPreview content={content} cardRef={card.cardRef} />
        ) : (
          renderMissingSubject()
        )}
        {content && (
          <ListCard>
            <SwitchRow
              title={t('share.hidePrice')}
              isOn={card.isPriceHidden}
              onChange={card.setIsPriceHidden}
            />
            {chooseLabel && <ActionRow title={chooseLabel} onPress={openSheet} />}
          </ListCard>
        )}
      </ScreenScroll>
      {isChoosing && template === 'item' && (
        <ItemSubjectSheet
          itemsById={itemsById}
          selectedValue={selection.itemId}
          onSelect={itemId => updateSelection({ itemId })}
          onClose={closeSheet}
        />
      )}
      {isChoosing && template === 'outfit' && (
        <OutfitSubjectSheet
          outfits={outfits}
          selectedValue={selection.presetId}
          onSelect={presetId => updateSelection({ presetId })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function ShareCardScreen({ route }: RouteProps<'ShareCard'>) {
  const { t } = useTranslation();
  const { data, query } = useOutfits();
  return data ? (
    <CardEditor initialSelection={route.params} {...data} />
  ) : (
    <FallbackScreen header={<TitleBar title={t('share.title')} />} query={query} />
  );
}
