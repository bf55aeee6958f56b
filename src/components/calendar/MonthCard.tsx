import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useToday } from '../../hooks/dates/useToday';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { addMonths, toMonth } from '../../modules/dates/day';
import type { Day, Month } from '../../modules/dates/day';
import { buildMonthGrid } from '../../modules/dates/monthGrid';
import type { ItemSummary } from '../../modules/items/item';
import { getFirstWeekday } from '../../modules/locale/deviceLocale';
import { joinDetails } from '../../modules/text/text';
import { useServices } from '../../services/ServicesContext';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_GUTTER, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { GarmentTile } from '../garments/GarmentTile';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Seven touch targets, with the card's padding and border. */
const MIN_CARD_WIDTH = 7 * MIN_TARGET_SIZE + 2 * (SPACING.xs + 1);

type DaySummary = { wearCount: number; item?: ItemSummary };

type DayCellProps = Partial<DaySummary> & {
  day: Day;
  isSelected: boolean;
  onSelect(day: Day): void;
};

const DayCell = memo(function DayCellView({
  day,
  wearCount = 0,
  item,
  isSelected,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount, formatDate } = useFormatters();
  const today = useToday();
  // Travel can leave a wear on a day that is still ahead.
  const isUnavailable = day > today && wearCount === 0;
  return (
    <Touchable
      label={joinDetails(formatDate(day), wearCount > 0 && t('wears.count', { count: wearCount }))}
      aria-selected={isSelected}
      disabled={isUnavailable}
      onPress={() => onSelect(day)}
      style={[styles.day, !isUnavailable && styles.availableDay, isSelected && styles.selectedDay]}
    >
      <Text
        variant="smallLabel"
        color={day === today ? 'accent' : 'text'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatCount(Number(day.slice(-2)))}
      </Text>
      {item && <GarmentTile item={item} size={34} />}
    </Touchable>
  );
});

type MonthCardProps = {
  month: Month;
  selectedDay: Day;
  summariesByDay: ReadonlyMap<Day, DaySummary>;
  onSelectDay(day: Day): void;
  onSelectMonth(month: Month): void;
};

export function MonthCard({
  month,
  selectedDay,
  summariesByDay,
  onSelectDay,
  onSelectMonth,
}: MonthCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale } = useServices();
  const { formatLongMonth, formatWeekdayInitial } = useFormatters();
  const today = useToday();
  const weeks = useMemo(() => buildMonthGrid(month, getFirstWeekday(locale)), [locale, month]);
  const spareWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER - MIN_CARD_WIDTH;

  return (
    <Card style={[styles.card, { marginHorizontal: Math.min(0, spareWidth / 2) }]}>
      <Row>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => onSelectMonth(addMonths(month, -1))}
        />
        <Column isFlexible>
          <Text role="heading" variant="rowTitle" isCentered>
            {formatLongMonth(month)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          disabled={month >= toMonth(today)}
          onPress={() => onSelectMonth(addMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day, index) => (
          <Text
            key={index}
            variant="smallLabel"
            color="mutedText"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            isCentered
            style={styles.cell}
          >
            {formatWeekdayInitial(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {toMonth(day) === month && (
                <DayCell
                  day={day}
                  {...summariesByDay.get(day)}
                  isSelected={day === selectedDay}
                  onSelect={onSelectDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: { gap: 2, padding: SPACING.xs, paddingBottom: SPACING.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  day: {
    alignItems: 'center',
    gap: 1,

    paddingBottom: 3,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: palette.card,
  },
  availableDay: { minHeight: 59 },
  selectedDay: { borderColor: palette.accent },
}));
