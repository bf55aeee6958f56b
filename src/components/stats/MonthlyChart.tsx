import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { useCardContentWidth } from '../../hooks/shared/useCardContentWidth';
import type { MonthlyWearCount } from '../../modules/stats/stats';
import { usePalette } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import type { TextProps } from '../ui/Text';

const MAX_BAR_HEIGHT = 92;
const BAR_WIDTH = 28;
/** The space that the chart library leaves above its tallest bar. */
const CHART_TOP_PADDING = 8;
const VALUE_LABEL_HEIGHT = 26;

function ColumnLabel({ style, ...props }: TextProps) {
  return (
    <Text
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      isCentered
      style={[styles.column, style]}
      {...props}
    />
  );
}

function Bars({ values, maxValue }: { values: number[]; maxValue: number }) {
  const width = useCardContentWidth();
  const palette = usePalette();
  const spacing = width / values.length - BAR_WIDTH;
  const bars = values.map((value, index) => ({
    value,
    frontColor: index === values.length - 1 ? palette.success : palette.chartBar,
  }));
  return (
    // The library wraps its bars in an unlabelled button, even with `disablePress`.
    <View aria-hidden style={[styles.bars, { left: spacing / 2 }]}>
      <BarChart
        data={bars}
        width={width}
        parentWidth={width}
        height={MAX_BAR_HEIGHT}
        maxValue={maxValue}
        noOfSections={1}
        barWidth={BAR_WIDTH}
        barBorderRadius={8}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideYAxisText
        hideRules
        disableScroll
        disablePress
      />
    </View>
  );
}

/** The labels are the app's own text, because the library confines its labels to a bar's width. */
export function MonthlyChart({ months }: { months: MonthlyWearCount[] }) {
  const { t } = useTranslation();
  const { formatCount, formatLongMonth, formatMonthName } = useFormatters();
  const palette = usePalette();

  const title = t('stats.wearsPerMonth');
  const values = months.map(({ wearCount }) => wearCount);
  const maxValue = Math.max(1, ...values);
  const descriptions = months.map(
    ({ month, wearCount }) =>
      `${formatLongMonth(month)}: ${t('wears.count', { count: wearCount })}`,
  );

  return (
    <Card accessible role="img" aria-label={[title, ...descriptions].join('. ')}>
      <Text variant="rowTitle">{title}</Text>
      <View>
        <View style={[styles.columns, styles.plot, { borderColor: palette.border }]}>
          <Bars values={values} maxValue={maxValue} />
          {months.map(({ month, wearCount }) => (
            <ColumnLabel
              key={month}
              variant="label"
              style={{ marginBottom: (wearCount / maxValue) * MAX_BAR_HEIGHT + 6 }}
            >
              {formatCount(wearCount)}
            </ColumnLabel>
          ))}
        </View>
        <View style={styles.columns}>
          {months.map(({ month }) => (
            <ColumnLabel key={month} variant="caption" color="mutedText">
              {formatMonthName(month)}
            </ColumnLabel>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: VALUE_LABEL_HEIGHT + MAX_BAR_HEIGHT + 2,
    marginBottom: 6,
    borderBottomWidth: 1,
    overflow: 'hidden',
  },
  bars: {
    position: 'absolute',
    top: VALUE_LABEL_HEIGHT - CHART_TOP_PADDING,
    right: 0,
    pointerEvents: 'none',
  },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
});
