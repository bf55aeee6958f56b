import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../../components/settings/CurrencySheet';
import { ListCard } from '../../components/ui/Card';
import { ActionRow, SwitchRow } from '../../components/ui/ListRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { Text } from '../../components/ui/Text';
import { TitleBar } from '../../components/ui/TitleBar';
import { useLastBackupLabel } from '../../hooks/backup/useLastBackupLabel';
import { useDeleteAllData } from '../../hooks/settings/useDeleteAllData';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { formatCurrencyLabel, getCurrency } from '../../modules/money/currencies';
import { APPEARANCES } from '../../modules/settings/settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const deleteAllData = useDeleteAllData();
  const lastBackupLabel = useLastBackupLabel();
  const [openSheet, setOpenSheet] = useState<'currency' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const currency = formatCurrencyLabel(getCurrency(settings.currencyCode));

  return (
    <Screen
      header={
        <TitleBar
          variant="tab"
          title={t('common.tabs.Settings')}
          subtitle={t('settings.tagline')}
        />
      }
    >
      <ScreenScroll>
        <Text role="heading" variant="overline" color="mutedText">
          {t('settings.preferences')}
        </Text>
        <ListCard>
          <ActionRow
            icon="cash-outline"
            title={t('settings.currency')}
            detail={t('settings.currencyDetail', { currency })}
            onPress={() => setOpenSheet('currency')}
          />
          <ActionRow
            icon="contrast-outline"
            title={t('settings.appearance')}
            detail={t(`settings.appearances.${settings.appearance}`)}
            onPress={() => setOpenSheet('appearance')}
          />
          <SwitchRow
            icon="pulse-outline"
            title={t('settings.haptics')}
            isOn={settings.hapticsOn}
            onChange={hapticsOn => updateSettings({ hapticsOn })}
          />
        </ListCard>
        <Text role="heading" variant="overline" color="mutedText">
          {t('settings.yourData')}
        </Text>
        <ListCard>
          <ActionRow
            icon="share-outline"
            title={t('settings.exportCsv')}
            detail={t('settings.exportCsvDetail')}
            onPress={() => navigation.navigate('Export')}
          />
          <ActionRow
            icon="download-outline"
            title={t('common.importCsv')}
            onPress={() => navigation.navigate('Import')}
          />
          <ActionRow
            icon="archive-outline"
            title={t('backup.title')}
            detail={lastBackupLabel}
            onPress={() => navigation.navigate('Backup')}
          />
          <ActionRow
            isDestructive
            icon="trash-outline"
            title={t('settings.deleteAll')}
            trailingIcon={null}
            onPress={deleteAllData}
          />
        </ListCard>
        <ListCard>
          <ActionRow
            icon="shield-checkmark-outline"
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScreenScroll>
      {openSheet === 'currency' && <CurrencySheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
          selectedValue={settings.appearance}
          onSelect={appearance => updateSettings({ appearance })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
