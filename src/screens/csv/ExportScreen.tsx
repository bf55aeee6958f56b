import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { ActionRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { Text } from '../../components/ui/Text';
import { TitleBar } from '../../components/ui/TitleBar';
import { useExportCsv } from '../../hooks/csv/useExportCsv';
import { EXPORT_KINDS } from '../../modules/csv/exportCsv';
import type { ExportKind } from '../../modules/csv/exportCsv';

const ICONS: Record<ExportKind, IconName> = {
  items: 'shirt-outline',
  wears: 'calendar-outline',
  outfits: 'layers-outline',
};

export function ExportScreen() {
  const { t } = useTranslation();
  const exportCsv = useExportCsv();
  return (
    <Screen
      header={<TitleBar title={t('settings.exportCsv')} subtitle={t('csv.export.subtitle')} />}
    >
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
        <Text variant="caption" color="mutedText" isCentered>
          {t('csv.export.note')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
