import { useTranslation } from 'react-i18next';
import { restoreSnapshot } from '../../db/snapshotRepository';
import { MAX_BACKUP_MEGABYTES, parseBackup } from '../../modules/backup/backupFile';
import type { Backup } from '../../modules/backup/backupFile';
import { countSnapshotRecords } from '../../modules/backup/snapshot';
import { toDay } from '../../modules/dates/day';
import { resetDatabaseHealth, useDatabaseHealthStore } from '../../store/databaseHealthStore';
import { showDialog } from '../../store/dialogStore';
import { runWithProgress } from '../../store/progressStore';
import { showToast } from '../../store/toastStore';
import { resetWardrobeView } from '../../store/wardrobeViewStore';
import { useDatabaseRecovery } from '../data/useDatabaseRecovery';
import { useSaveChange } from '../data/useSaveChange';
import { useReadPickedFile } from '../files/useReadPickedFile';
import { useFormatters } from '../settings/useFormatters';
import { useSingleFlight } from '../shared/useSingleFlight';
import { useBackUp } from './useBackUp';
import { useReadRecordCounts } from './useReadRecordCounts';

const COUNT_NAMES = ['itemCount', 'wearCount', 'outfitCount'] as const;

/** Returns the whole restore flow: choose a file, check it, review it, replace everything. */
export function useRestore(onRestored?: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const readPickedFile = useReadPickedFile();
  const readRecordCounts = useReadRecordCounts();
  const backUp = useBackUp();
  const saveChange = useSaveChange();
  const { quarantineDatabase } = useDatabaseRecovery();
  const isDamaged = useDatabaseHealthStore(state => state.isDamaged);

  async function refuseFile(reason: string): Promise<null> {
    await showDialog({
      title: t('backup.refusedTitle'),
      message: t('backup.refusedMessage', { reason }),
    });
    return null;
  }

  async function chooseBackup(): Promise<Backup | null> {
    const file = await readPickedFile('json', MAX_BACKUP_MEGABYTES, parseBackup);
    if (file.status !== 'read') {
      return file.status === 'refused' ? refuseFile(file.message) : null;
    }
    const { backup, error } = file.parsed;
    return error
      ? refuseFile(t(`backup.errors.${error.kind}`, { path: 'path' in error ? error.path : '' }))
      : backup;
  }

  async function confirmRestore(backup: Backup): Promise<boolean> {
    const backupCounts = countSnapshotRecords(backup);
    const phoneCounts = isDamaged ? null : await readRecordCounts();
    const hasRecords = phoneCounts !== null && phoneCounts.itemCount + phoneCounts.outfitCount > 0;
    const choice = await showDialog({
      title: t('backup.reviewTitle'),
      message: t('backup.reviewMessage', { date: formatDate(toDay(backup.createdAt)) }),
      table: [
        ['', t('backup.inBackup'), t('backup.onPhone')],
        ...COUNT_NAMES.map(name => [
          t(`backup.rows.${name}`),
          formatCount(backupCounts[name]),
          phoneCounts ? formatCount(phoneCounts[name]) : t('backup.unknownCount'),
        ]),
      ],
      link: hasRecords ? { label: t('backup.backUpFirst'), onPress: backUp } : undefined,
      choices: [
        {
          value: 'restore',
          label: t('backup.confirm'),
          variant: hasRecords ? 'destructive' : 'primary',
        },
      ],
    });
    return choice !== null;
  }

  return useSingleFlight(async () => {
    const backup = await chooseBackup();
    if (!backup || !(await confirmRestore(backup))) {
      return;
    }
    if (isDamaged && !(await quarantineDatabase())) {
      return;
    }
    const saved = await runWithProgress(t('backup.restoring'), onProgress =>
      saveChange({ write: db => restoreSnapshot(db, backup, onProgress), scope: 'everything' }),
    );
    if (saved) {
      resetDatabaseHealth();
      resetWardrobeView();
      showToast({ message: t('backup.restored') });
      onRestored?.();
    }
  });
}
