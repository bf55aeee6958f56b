import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { getCostPerWear } from '../../modules/items/costPerWear';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Figure } from '../ui/Figure';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const YEAR_COUNTS = [1, 2, 5];
const HEADLINE_YEAR_COUNT = 2;

type ForecastCardProps = { priceMinor: number | null; wearsPerYear: number; explanation: string };

export function ForecastCard({ priceMinor, wearsPerYear, explanation }: ForecastCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function getCostAfter(yearCount: number): number | null {
    return priceMinor === null
      ? null
      : getCostPerWear({ priceMinor, wearCount: wearsPerYear * yearCount });
  }

  const headlineCost = getCostAfter(HEADLINE_YEAR_COUNT);
  const facts = YEAR_COUNTS.map(count => {
    const cost = getCostAfter(count);
    return {
      label: t('forecast.years', { count }),
      value: cost === null ? t('forecast.noAmount') : formatMoney(cost),
    };
  });

  return (
    <Card variant="highlight">
      <Column gap="xs">
        <Text variant="overline" color="mutedText">
          {t('forecast.likelyCost', { yearCount: HEADLINE_YEAR_COUNT })}
        </Text>
        {headlineCost === null ? (
          <Text variant="header">{t('forecast.pricePrompt')}</Text>
        ) : (
          <Figure amountMinor={headlineCost} />
        )}
        <Text variant="smallBody" color="mutedText">
          {explanation}
        </Text>
      </Column>
      <FactRow facts={facts} />
    </Card>
  );
}
