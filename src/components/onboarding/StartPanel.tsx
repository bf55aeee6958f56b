import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestore } from '../../hooks/backup/useRestore';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { useIsNarrow } from '../../hooks/shared/useIsNarrow';
import { ILLUSTRATIONS } from '../../modules/garments/illustrations';
import { formatCurrencyLabel, listSuggestedCurrencies } from '../../modules/money/currencies';
import { useServices } from '../../services/ServicesContext';
import { GarmentCollage } from '../garments/GarmentCollage';
import { CurrencySheet } from '../settings/CurrencySheet';
import { Card, ListCard } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { ActionRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function StartPanel({ onImport }: { onImport(): void }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { currencyCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const restoreBackup = useRestore();
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The chosen currency is appended, so that choosing a chip never reorders the chips.
  const suggestedCodes = listSuggestedCurrencies([locale.currencyCode]).map(({ code }) => code);
  const currencies = listSuggestedCurrencies([...suggestedCodes, currencyCode]);
  return (
    <>
      {!isNarrow && <GarmentCollage items={ILLUSTRATIONS.weekend} height={140} />}
      <Card>
        <Text role="heading" variant="rowTitle">
          {t('onboarding.currency')}
        </Text>
        <ChipGroup>
          {currencies.map(currency => (
            <Chip
              key={currency.code}
              label={formatCurrencyLabel(currency)}
              isSelected={currency.code === currencyCode}
              onPress={() => updateSettings({ currencyCode: currency.code })}
            />
          ))}
          <Chip
            role="button"
            label={t('onboarding.moreCurrencies')}
            onPress={() => setIsSheetOpen(true)}
          />
        </ChipGroup>
      </Card>
      <ListCard>
        <ActionRow icon="archive-outline" title={t('backup.restore')} onPress={restoreBackup} />
        <ActionRow icon="download-outline" title={t('common.importCsv')} onPress={onImport} />
      </ListCard>
      {isSheetOpen && <CurrencySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
