import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { listItemsInScope } from '../../modules/items/item';
import type { ItemsById } from '../../modules/items/item';
import type { Outfit } from '../../modules/outfits/outfit';
import { SHARE_CARD_PIXELS } from '../../modules/share/shareCard';
import type { ShareCardContent, ShareSelection } from '../../modules/share/shareCard';
import { useServices } from '../../services/ServicesContext';
import { useShareFile } from '../files/useShareFile';
import { useFormatters } from '../settings/useFormatters';
import { useSingleFlight } from '../shared/useSingleFlight';
import { createCardBuilders } from './cardContent';

export function useShareCard(
  initialSelection: ShareSelection,
  itemsById: ItemsById,
  outfits: Outfit[],
) {
  const { t } = useTranslation();
  const { viewCapture } = useServices();
  const formatters = useFormatters();
  const shareFile = useShareFile();
  const cardRef = useRef<View>(null);
  const [selection, setSelection] = useState(initialSelection);
  const [isPriceHidden, setIsPriceHidden] = useState(false);

  /** Returns undefined while the template has no subject. */
  function buildContent(): ShareCardContent | undefined {
    const builders = createCardBuilders(t, formatters, isPriceHidden);
    if (selection.template === 'item') {
      const item = selection.itemId === undefined ? undefined : itemsById.get(selection.itemId);
      return item && builders.buildItemCard(item);
    }
    if (selection.template === 'outfit') {
      const outfit = outfits.find(({ id }) => id === selection.presetId);
      return outfit && builders.buildOutfitCard(outfit);
    }
    const items = listItemsInScope(itemsById, selection.includesArchived ?? false);
    return items.length > 0 ? builders.buildWardrobeCard(items) : undefined;
  }

  async function capturePng() {
    if (cardRef.current === null) {
      throw new Error('cardRef is not attached to a view.');
    }
    const content = await viewCapture.capturePng(cardRef.current, SHARE_CARD_PIXELS);
    return {
      name: `wearworth-${selection.template}.png`,
      mimeType: 'image/png',
      content,
      encoding: 'base64' as const,
    };
  }

  return {
    cardRef,
    content: buildContent(),
    selection,
    updateSelection: (changes: Partial<ShareSelection>) =>
      setSelection({ ...selection, ...changes }),
    isPriceHidden,
    setIsPriceHidden,
    share: useSingleFlight(() => shareFile(capturePng, t('share.failed'))),
  };
}
