import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ItemForm } from '../../hooks/items/useItemForm';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { useFittedFontSize } from '../../hooks/shared/useFittedFontSize';
import { getCostPerWear } from '../../modules/items/costPerWear';
import { parsePrice } from '../../modules/money/price';
import { SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { FONTS } from '../../theme/typography';
import { GarmentTile } from '../garments/GarmentTile';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

const PREVIEW_WEAR_COUNT = 30;
const MAX_FONT_SIZE = 40;
const SYMBOL_SCALE = 0.65;

type PriceCardProps = { form: ItemForm; autoFocus: boolean; onSubmit(): void };

/** The amount-first head of Item Form, with a live drawing and cost per wear. */
export function PriceCard({ form, autoFocus, onSubmit }: PriceCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currencySymbol, formatMoney, formatPriceInput } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const { values } = form;
  const { label, error, revealKey } = form.getFieldProps('price');
  const placeholder = formatPriceInput(0);
  const { fontSize, onLayout } = useFittedFontSize(
    currencySymbol.length + (values.price || placeholder).length,
    MAX_FONT_SIZE,
  );

  function formatPreview(): string {
    const { priceMinor } = parsePrice(values.price, currencySymbol);
    if (priceMinor === null || priceMinor === 0) {
      return t(priceMinor === null ? 'itemForm.pricePrompt' : 'items.free');
    }
    const costMinor = getCostPerWear({ priceMinor, wearCount: PREVIEW_WEAR_COUNT }) ?? 0;
    return t('itemForm.pricePreview', {
      amount: formatMoney(costMinor),
      wearCount: PREVIEW_WEAR_COUNT,
    });
  }

  return (
    <Field error={error} revealKey={revealKey || isFocused}>
      <Card
        style={[
          styles.card,
          isFocused && styles.focusedCard,
          error !== undefined && styles.invalidCard,
        ]}
      >
        <GarmentTile item={values} size={92} />
        <Column isFlexible>
          <Text variant="overline" color="mutedText">
            {label}
          </Text>
          <View onLayout={onLayout} style={styles.amount}>
            <Text
              variant="figure"
              color="mutedText"
              allowFontScaling={false}
              style={[styles.symbol, { fontSize: fontSize * SYMBOL_SCALE }]}
            >
              {currencySymbol}
            </Text>
            <TextInput
              label={label}
              value={values.price}
              placeholder={placeholder}
              onChangeText={text => form.setValue('price', text)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              onSubmitEditing={onSubmit}
              autoFocus={autoFocus}
              inputMode="decimal"
              returnKeyType="next"
              submitBehavior="submit"
              allowFontScaling={false}
              style={[styles.input, { fontSize }]}
            />
          </View>
          <Text variant="caption" color="mutedText">
            {formatPreview()}
          </Text>
        </Column>
      </Card>
    </Field>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    borderColor: palette.accentBorder,
  },
  focusedCard: { borderColor: palette.accent },
  invalidCard: { borderColor: palette.danger },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  symbol: { flexShrink: 0, paddingTop: SPACING.xs },
  input: { height: 52, fontFamily: FONTS.extraBold, letterSpacing: -1 },
}));
