import { useTranslation } from 'react-i18next';
import { toDay } from '../../modules/dates/day';
import { useDayLabels } from '../dates/useDayLabels';
import { useSettings } from '../settings/useSettings';

export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatDayLabel } = useDayLabels();
  const { lastBackupAt } = useSettings();
  return lastBackupAt === null
    ? t('backup.noBackup')
    : t('backup.lastBackup', { day: formatDayLabel(toDay(lastBackupAt)) });
}
