import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { formatCurrencyLabel, searchCurrencies } from '../../modules/money/currencies';
import { useServices } from '../../services/ServicesContext';
import { OptionSheet } from '../ui/OptionSheet';

export function CurrencySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { currencyCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const [query, setQuery] = useState('');
  const options = searchCurrencies(query, [currencyCode, locale.currencyCode]).map(currency => ({
    value: currency.code,
    label: currency.name,
    detail: formatCurrencyLabel(currency),
  }));
  return (
    <OptionSheet
      title={t('settings.currency')}
      search={{ placeholder: t('settings.searchCurrencies'), value: query, onChange: setQuery }}
      options={options}
      selectedValue={currencyCode}
      onSelect={code => updateSettings({ currencyCode: code })}
      onClose={onClose}
    />
  );
}
