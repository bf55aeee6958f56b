import { useMemo } from 'react';
import { listPresetSummaries } from '../../db/outfitRepository';
import { resolveOutfit } from '../../modules/outfits/outfit';
import { QUERY_KEYS } from '../data/queryCache';
import { useDbQuery } from '../data/useDbQuery';
import { useItems } from '../items/useItems';

/** `data` is undefined, and `query` says why, until both the presets and the items are read. */
export function useOutfits({ subscribed = true } = {}) {
  const itemsQuery = useItems({ subscribed });
  const presetsQuery = useDbQuery([...QUERY_KEYS.records, 'presets'], listPresetSummaries, {
    subscribed,
  });
  const itemsById = itemsQuery.isSuccess ? itemsQuery.data : undefined;
  const presets = presetsQuery.isSuccess ? presetsQuery.data : undefined;
  const data = useMemo(
    () =>
      itemsById &&
      presets && { itemsById, outfits: presets.map(preset => resolveOutfit(preset, itemsById)) },
    [itemsById, presets],
  );
  return { data, query: itemsQuery.isSuccess ? presetsQuery : itemsQuery };
}
