import { useTranslation } from 'react-i18next';

import { Circle, Path, Svg } from 'react-native-svg';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { useCardContentWidth } from '../../hooks/shared/useCardContentWidth';
import { toMonth } from '../../modules/dates/day';
import type { CostPoint } from '../../modules/items/costHistory';
import { joinDetails } from '../../modules/text/text';
import { usePalette } from '../../theme/theme';
import { Column, SpreadRow } from '../ui/Stack';
import { Text } from '../ui/Text';

const HEIGHT = 76;
const INSET = 6;

/** Renders nothing without `points`. */
export function CostChart({ points }: { points: CostPoint[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatMoney, formatShortMonth } = useFormatters();
  const width = useCardContentWidth();
  const [startPoint] = points;
  const endPoint = points.at(-1);
  if (!startPoint || !endPoint) {
    return null;
  }

  const getX = (point: CostPoint) => INSET + point.timeFraction * (width - 2 * INSET);
  // On a linear scale, the first few wears would flatten the rest of the curve.
  const getLevel = (point: CostPoint) => Math.log1p(point.costMinor);
  const levelRange = getLevel(startPoint) - getLevel(endPoint) || 1;
  const getY = (point: CostPoint) =>
    INSET + ((getLevel(startPoint) - getLevel(point)) / levelRange) * (HEIGHT - 3 * INSET);
  const line = `M${points.map(point => `${getX(point)} ${getY(point)}`).join('L')}`;
  const startMonth = formatShortMonth(toMonth(startPoint.day));
  const startAmount = formatMoney(startPoint.costMinor);
  const endAmount = formatMoney(endPoint.costMinor);

  return (
    <Column
      accessible
      role="img"
      aria-label={t('itemDetail.chartLabel', { startMonth, startAmount, endAmount })}
      gap="xs"
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={`${line}V${HEIGHT}H${INSET}Z`} fill={palette.accentFill} />
        <Path
          d={line}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={getX(endPoint)} cy={getY(endPoint)} r={5} fill={palette.success} />
      </Svg>
      <SpreadRow>
        <Text variant="caption" color="mutedText">
          {joinDetails(startMonth, startAmount)}
        </Text>
        <Text variant="caption" color="mutedText">
          {joinDetails(t('wears.day.today'), endAmount)}
        </Text>
      </SpreadRow>
    </Column>
  );
}
