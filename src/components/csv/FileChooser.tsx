import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import { ILLUSTRATIONS } from '../../modules/garments/illustrations';
import { GarmentCollage } from '../garments/GarmentCollage';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { InfoRow } from '../ui/ListRow';
import { MessageCard } from '../ui/MessageCard';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { TitleBar } from '../ui/TitleBar';

type FileChooserProps = { rejection: string | null; onChoose(): void };

/** The first step of an import. `rejection` says why the previous file was refused. */
export function FileChooser({ rejection, onChoose }: FileChooserProps) {
  const { t } = useTranslation();
  useAnnouncement(rejection);
  return (
    <Screen
      header={<TitleBar title={t('common.importCsv')} />}
      footer={
        <Button
          icon="document-text-outline"
          label={t(rejection ? 'csv.choose.retry' : 'csv.choose.action')}
          onPress={onChoose}
        />
      }
    >
      {/* The key scrolls a new rejection into view. */}
      <ScreenScroll key={rejection}>
        {rejection ? (
          <MessageCard
            icon="alert-circle-outline"
            title={t('csv.choose.rejectedTitle')}
            body={rejection}
          />
        ) : (
          <MessageCard
            illustration={<GarmentCollage items={ILLUSTRATIONS.office} height={132} />}
            title={t('csv.choose.heading')}
            body={t('csv.choose.body')}
          />
        )}
        <ListCard>
          <InfoRow
            icon="pricetag-outline"
            title={t('csv.choose.requiredTitle')}
            detail={t('csv.choose.requiredDetail')}
          />
          <InfoRow
            icon="list-outline"
            title={t('csv.choose.optionalTitle')}
            detail={t('csv.choose.optionalDetail')}
          />
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
