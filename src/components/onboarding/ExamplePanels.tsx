import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { useIsNarrow } from '../../hooks/shared/useIsNarrow';
import { ILLUSTRATIONS } from '../../modules/garments/illustrations';
import { getCostPerWear } from '../../modules/items/costPerWear';
import { GarmentCollage } from '../garments/GarmentCollage';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Figure } from '../ui/Figure';
import { PillButton } from '../ui/PillButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const EXAMPLE_PRICE_MINOR = 12_000;
const EXAMPLE_WEAR_COUNTS = [1, 10, 100];

function getExampleCost(wearCount: number): number {
  return getCostPerWear({ priceMinor: EXAMPLE_PRICE_MINOR, wearCount }) ?? 0;
}

/** On the smallest phones the drawing shrinks, so that the figures show without scrolling. */
function useIllustrationHeight(): number {
  return useIsNarrow() ? 100 : 220;
}

export function ValuePanel() {
  const illustrationHeight = useIllustrationHeight();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <GarmentCollage items={ILLUSTRATIONS.coat} height={illustrationHeight} />
      <FactRow
        facts={EXAMPLE_WEAR_COUNTS.map(count => ({
          label: t('wears.count', { count }),
          value: formatMoney(getExampleCost(count)),
          color: count === EXAMPLE_WEAR_COUNTS.at(-1) ? 'success' : undefined,
        }))}
      />
    </Card>
  );
}

/** A practice "+1 wear" button. Nothing is stored. */
export function LoggingPanel() {
  const illustrationHeight = useIllustrationHeight();
  const { t } = useTranslation();
  const [wearCount, setWearCount] = useState(1);
  const { formatCostPerWear } = useItemLabels();
  useAnnouncement(wearCount > 1 ? formatCostPerWear(getExampleCost(wearCount)) : null);
  return (
    <Card>
      <GarmentCollage items={ILLUSTRATIONS.boots} height={illustrationHeight} />
      <Row>
        <Column isFlexible>
          <Text variant="overline" color="mutedText">
            {t('itemDetail.costPerWear')}
          </Text>
          <Figure amountMinor={getExampleCost(wearCount)} />
          <Text variant="caption" color="mutedText">
            {t('onboarding.example', { count: wearCount })}
          </Text>
        </Column>
        <PillButton
          text={t('wardrobe.addWear')}
          label={t('wardrobe.addWear')}
          isDone={wearCount > 1}
          onPress={() => setWearCount(wearCount + 1)}
        />
      </Row>
    </Card>
  );
}
