import { useTranslation } from 'react-i18next';
import { GarmentCollage } from '../../components/garments/GarmentCollage';
import { ListCard } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { ActionRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { TitleBar } from '../../components/ui/TitleBar';
import { useExportCsv } from '../../hooks/csv/useExportCsv';
import { EXPORT_KINDS } from '../../modules/csv/exportCsv';
import type { ExportKind } from '../../modules/csv/exportCsv';
import { ILLUSTRATIONS } from '../../modules/garments/illustrations';

const ICONS: Record<ExportKind, IconName> = {
  items: 'shirt-outline',
  wears: 'calendar-outline',
  outfits: 'layers-outline',
};

export function ExportScreen() {
  const { t } = useTranslation();
  const exportCsv = useExportCsv();
  return (
    <Screen header={<TitleBar title={t('settings.exportCsv')} />}>
      <ScreenScroll>
        <ListCard>
          {EXPORT_KINDS.map(kind => (
            <ActionRow
              key={kind}
              icon={ICONS[kind]}
              title={t(`csv.export.${kind}.title`)}
              detail={t(`csv.export.${kind}.detail`)}
              trailingIcon="share-outline"
              onPress={() => exportCsv(kind)}
            />
          ))}
        </ListCard>
        <MessageCard
          illustration={<GarmentCollage items={ILLUSTRATIONS.weekend} height={132} />}
          title={t('csv.export.heading')}
          body={t('csv.export.body')}
        />
      </ScreenScroll>
    </Screen>
  );
}
