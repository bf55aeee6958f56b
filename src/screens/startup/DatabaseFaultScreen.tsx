import { useTranslation } from 'react-i18next';
import { FaultMessage } from '../../components/app/FaultMessage';
import { Button } from '../../components/ui/Button';
import { useRestore } from '../../hooks/backup/useRestore';
import { useDatabaseRecovery } from '../../hooks/data/useDatabaseRecovery';
import type { DatabaseFault } from '../../hooks/data/useDatabaseFault';

export function DatabaseFaultScreen({ fault }: { fault: DatabaseFault }) {
  const { t } = useTranslation();
  const { reopenDatabase, startEmpty } = useDatabaseRecovery();
  const restoreBackup = useRestore();
  const isDamaged = fault === 'damaged';
  return (
    <FaultMessage kind={fault}>
      {isDamaged && <Button label={t('backup.restore')} onPress={restoreBackup} />}
      <Button
        variant={isDamaged ? 'secondary' : 'primary'}
        label={t('common.retry')}
        onPress={reopenDatabase}
      />
      {isDamaged && <Button variant="link" label={t('recovery.startEmpty')} onPress={startEmpty} />}
    </FaultMessage>
  );
}
