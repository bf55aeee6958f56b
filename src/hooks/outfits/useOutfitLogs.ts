import { useTranslation } from 'react-i18next';
import { deleteOutfitLog, listPresetLogs } from '../../db/outfitRepository';
import { showToast } from '../../store/toastStore';
import { usePagedRecords } from '../data/usePagedRecords';
import { useSaveChange } from '../data/useSaveChange';

export function useOutfitLogs(presetId: string) {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const page = usePagedRecords(['presetLogs', presetId], (db, limit) =>
    listPresetLogs(db, presetId, limit),
  );
  return {
    ...page,
    deleteLog: (outfitLogId: string) =>
      saveChange({
        write: db => deleteOutfitLog(db, outfitLogId),
        scope: itemIds => ({ itemIds }),
        onCommit: () => showToast({ message: t('outfits.logRemoved') }),
      }),
  };
}
