import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { MessageCard } from '../../components/ui/MessageCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { TitleBar } from '../../components/ui/TitleBar';
import { useBackUp } from '../../hooks/backup/useBackUp';
import { useLastBackupLabel } from '../../hooks/backup/useLastBackupLabel';
import { useRestore } from '../../hooks/backup/useRestore';
import type { RouteProps } from '../../navigation/routes';

export function BackupScreen({ navigation }: RouteProps<'Backup'>) {
  const { t } = useTranslation();
  const lastBackupLabel = useLastBackupLabel();
  const backUp = useBackUp();
  const restoreBackup = useRestore(() => navigation.popTo('Home', { screen: 'Wardrobe' }));
  return (
    <Screen header={<TitleBar title={t('backup.title')} subtitle={lastBackupLabel} />}>
      <ScreenScroll>
        <MessageCard
          icon="archive-outline"
          title={t('backup.backUpTitle')}
          body={t('backup.backUpBody')}
        >
          <Button icon="share-outline" label={t('backup.backUp')} onPress={backUp} />
        </MessageCard>
        <MessageCard
          icon="refresh-outline"
          title={t('backup.restoreTitle')}
          body={t('backup.restoreBody')}
        >
          <Button variant="secondary" label={t('backup.restore')} onPress={restoreBackup} />
        </MessageCard>
      </ScreenScroll>
    </Screen>
  );
}
