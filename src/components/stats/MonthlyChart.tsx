import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useFormatters } from '../../hooks/settings/useFormatters';
import type { MonthlyWearCount } from '../../modules/stats/stats';
import { usePalette } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 96;
const BAR_WIDTH = 28;

function LabelRow({ labels, isMuted }: { labels: string[]; isMuted?: boolean }) {
  return (
    <View style={styles.labels}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant={isMuted ? 'caption' : 'label'}
          color={isMuted ? 'mutedText' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** The labels are the app's own text, because the chart's are confined to the width of a bar. */
export function MonthlyChart({ months }: { months: MonthlyWearCount[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatCount, formatLongMonth, formatMonthName } = useFormatters();
  const [width, setWidth] = useState(0);
  const title = t('stats.wearsPerMonth');
  const descriptions = months.map(
    ({ month, wearCount }) =>
      `${formatLongMonth(month)}: ${t('wears.count', { count: wearCount })}`,
  );
  const spacing = width / months.length - BAR_WIDTH;
  const bars = months.map(({ wearCount }, index) => ({
    value: wearCount,
    frontColor: index === months.length - 1 ? palette.success : palette.chartBar,
  }));

  return (
    <Card accessible role="img" aria-label={[title, ...descriptions].join('. ')}>
      <Text variant="rowTitle">{title}</Text>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <LabelRow labels={months.map(({ wearCount }) => formatCount(wearCount))} />
        <View style={styles.plot}>
          {width > 0 && (
            <BarChart
              data={bars}
              width={width}
              parentWidth={width}
              height={PLOT_HEIGHT}
              maxValue={Math.max(1, ...bars.map(bar => bar.value))}
              noOfSections={1}
              barWidth={BAR_WIDTH}
              barBorderRadius={8}
              spacing={spacing}
              initialSpacing={spacing / 2}
              endSpacing={0}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisColor={palette.border}
              hideYAxisText
              hideRules
              disableScroll
              disablePress
            />
          )}
        </View>
        <LabelRow isMuted labels={months.map(({ month }) => formatMonthName(month))} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 16, overflow: 'hidden' },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
