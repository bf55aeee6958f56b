import { useTranslation } from 'react-i18next';
import type { Db } from '../../db/db';
import { compactDatabase, deleteAllData } from '../../db/snapshotRepository';
import { useServices } from '../../services/ServicesContext';
import { showDialog } from '../../store/dialogStore';
import { runWithProgress } from '../../store/progressStore';
import { hideToast } from '../../store/toastStore';
import { resetWardrobeView } from '../../store/wardrobeViewStore';
import { useBackUp } from '../backup/useBackUp';
import { useReadRecordCounts } from '../backup/useReadRecordCounts';
import { useSaveChange } from '../data/useSaveChange';
import { useSingleFlight } from '../shared/useSingleFlight';

/** Returns the action that asks for the typed confirmation and then resets the app. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const { database, files, logError } = useServices();
  const readRecordCounts = useReadRecordCounts();
  const backUp = useBackUp();
  const saveChange = useSaveChange();

  async function confirmDeletion(): Promise<boolean> {
    const counts = await readRecordCounts();
    const choice = await showDialog({
      title: t('settings.deleteAllTitle'),
      message: counts
        ? t('settings.deleteAllMessage', {
            items: t('items.count', { count: counts.itemCount }),
            wears: t('wears.count', { count: counts.wearCount }),
            outfits: t('outfits.count', { count: counts.outfitCount }),
          })
        : t('settings.deleteAllUncountedMessage'),
      link: { label: t('backup.backUpFirst'), onPress: backUp },
      confirmationWord: t('settings.deleteAllWord'),
      choices: [{ value: 'delete', label: t('settings.deleteAllConfirm'), variant: 'destructive' }],
    });
    return choice !== null;
  }

  async function eraseData(db: Db, onProgress: (fraction: number) => void) {
    await deleteAllData(db);
    onProgress(0.7);
    // The deletion is committed, so a failure to clean up must not be reported as a failed save.
    await compactDatabase(db).catch(logError);
    await database.deleteQuarantinedFiles().catch(logError);
    await files.clearExports();
  }

  function resetViewState() {
    resetWardrobeView();
    hideToast();
  }

  return useSingleFlight(async () => {
    if (await confirmDeletion()) {
      await runWithProgress(t('settings.deleting'), onProgress =>
        saveChange({
          write: db => eraseData(db, onProgress),
          scope: 'everything',
          onCommit: resetViewState,
        }),
      );
    }
  });
}
