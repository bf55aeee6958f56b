import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import { MIN_WEARS_PER_YEAR } from '../../modules/forecast/wearRate';
import { WEAR_FREQUENCIES, WEAR_FREQUENCY_NAMES } from '../../modules/items/ownership';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row, SpreadRow } from '../ui/Stack';
import { Text } from '../ui/Text';

type RateProps<Rate> = { wearsPerYear: Rate; onChange(wearsPerYear: number): void };

export function WearRateStepper({ wearsPerYear, onChange }: RateProps<number>) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  useAnnouncement(`${t('forecast.wearsPerYear')}: ${formatCount(wearsPerYear)}`);
  return (
    <Card>
      <SpreadRow>
        <Text variant="strong">{t('forecast.wearsPerYear')}</Text>
        <Row gap="md">
          <IconButton
            icon="remove"
            label={t('forecast.decrease')}
            disabled={wearsPerYear <= MIN_WEARS_PER_YEAR}
            onPress={() => onChange(wearsPerYear - 1)}
          />
          <Text variant="section">{formatCount(wearsPerYear)}</Text>
          <IconButton
            icon="add"
            label={t('forecast.increase')}
            onPress={() => onChange(wearsPerYear + 1)}
          />
        </Row>
      </SpreadRow>
    </Card>
  );
}

/** Asks for the rate when the user's history in `categoryLabel` gives none. */
export function WearRateQuestion({
  categoryLabel,
  wearsPerYear,
  onChange,
}: RateProps<number | null> & { categoryLabel: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="section">
          {t('forecast.askTitle')}
        </Text>
        <Text variant="smallBody" color="mutedText">
          {t('forecast.askBody', { category: categoryLabel })}
        </Text>
      </Column>
      <ChipGroup>
        {WEAR_FREQUENCY_NAMES.map(frequency => (
          <Chip
            key={frequency}
            label={t(`items.frequencies.${frequency}`)}
            isSelected={WEAR_FREQUENCIES[frequency] === wearsPerYear}
            onPress={() => onChange(WEAR_FREQUENCIES[frequency])}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
