import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CategoryTotals } from '../../modules/stats/stats';
import { joinDetails } from '../../modules/text/text';
import { CostLabel } from '../items/CostLabel';
import { ListCard } from '../ui/Card';
import { LIST_ROW_STYLE } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionTitle } from '../ui/SectionTitle';
import { Column, SpreadRow } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Each bar shows a category's wears relative to the most worn category. */
export function CategoryTotalsList({ rows }: { rows: CategoryTotals[] }) {
  const { t } = useTranslation();
  const maxWearCount = Math.max(1, ...rows.map(row => row.wearCount));
  return (
    <>
      <SectionTitle title={t('stats.byCategory')} note={t('stats.byCategoryNote')} />
      <ListCard>
        {rows.map(({ category, itemCount, wearCount, averageCost }) => (
          <View key={category} accessible style={LIST_ROW_STYLE}>
            <Column isFlexible gap="xs">
              <SpreadRow>
                <Text variant="strong">{t(`items.categories.${category}`)}</Text>
                <CostLabel costMinor={averageCost} />
              </SpreadRow>
              <ProgressBar fraction={wearCount / maxWearCount} />
              <Text variant="caption" color="mutedText">
                {joinDetails(
                  t('items.count', { count: itemCount }),
                  t('wears.count', { count: wearCount }),
                )}
              </Text>
            </Column>
          </View>
        ))}
      </ListCard>
    </>
  );
}
