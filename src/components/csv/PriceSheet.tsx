import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormatters } from '../../hooks/settings/useFormatters';
import type { ImportItem } from '../../modules/csv/importRow';
import { parsePrice } from '../../modules/money/price';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';

type PriceSheetProps = {
  item: ImportItem;
  /** Receives 0 for a gift, and null to leave the row out. */
  onSelect(priceMinor: number | null): void;
  onClose(): void;
};

/** Keeps the typed text to itself, so that a keystroke does not plan the import again. */
export function PriceSheet({ item, onSelect, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const { currencySymbol, formatPriceInput } = useFormatters();
  const { formatPriceError } = useItemLabels();
  const [text, setText] = useState(item.priceMinor ? formatPriceInput(item.priceMinor) : '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const price = parsePrice(text, currencySymbol);

  function selectPrice(priceMinor: number | null) {
    onClose();
    onSelect(priceMinor);
  }

  function submitText() {
    setIsSubmitted(true);
    if (price.error === null) {
      selectPrice(price.priceMinor);
    }
  }

  return (
    <Sheet title={item.name} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <Column gap="md">
          <TextField
            label={t('items.fields.price')}
            prefix={currencySymbol}
            value={text}
            error={isSubmitted && price.error ? formatPriceError(price.error) : undefined}
            inputMode="decimal"
            returnKeyType="done"
            onChangeText={setText}
            onSubmitEditing={submitText}
          />
          <Button label={t('csv.prices.save')} onPress={submitText} />
          <Row>
            <Column isFlexible>
              <Button variant="secondary" label={t('items.free')} onPress={() => selectPrice(0)} />
            </Column>
            <Column isFlexible>
              <Button
                variant="secondary"
                label={t('csv.prices.leaveOut')}
                onPress={() => selectPrice(null)}
              />
            </Column>
          </Row>
        </Column>
      </ScrollView>
    </Sheet>
  );
}
