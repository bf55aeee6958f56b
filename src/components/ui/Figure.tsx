import { View } from 'react-native';
import { useFittedFontSize } from '../../hooks/shared/useFittedFontSize';
import { TEXT_VARIANTS } from '../../theme/typography';
import { CountingAmount } from './CountingAmount';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { Text } from './Text';

/** A screen's main amount. It shrinks to fit its width and counts to a new value. */
export function Figure({ amountMinor }: { amountMinor: number }) {
  const { formatMoney } = useFormatters();
  const text = formatMoney(amountMinor);
  const { fontSize, onLayout } = useFittedFontSize(text.length, TEXT_VARIANTS.figure.fontSize);
  return (
    <View onLayout={onLayout}>
      <Text variant="figure" aria-label={text} allowFontScaling={false} style={{ fontSize }}>
        <CountingAmount amountMinor={amountMinor} />
      </Text>
    </View>
  );
}
