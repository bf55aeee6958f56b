import { memo } from 'react';
import { useDeleteWears } from '../../hooks/wears/useDeleteWears';
import type { WearEntry } from '../../modules/wears/wear';
import { HistoryRow } from './HistoryRow';

export const WearRow = memo(function WearRowView({ id, itemId, wornOn, outfitName }: WearEntry) {
  const deleteWears = useDeleteWears();
  return (
    <HistoryRow day={wornOn} outfitName={outfitName} onDelete={() => deleteWears([id], [itemId])} />
  );
});
