import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import { useLogControls } from '../../hooks/wears/useLogControls';
import type { Outfit } from '../../modules/outfits/outfit';
import { joinDetails } from '../../modules/text/text';
import { SPACING } from '../../theme/metrics';
import { GarmentCollage } from '../garments/GarmentCollage';
import { CostLine } from '../items/CostLine';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DetailLine } from '../ui/DetailLine';
import { IconButton } from '../ui/IconButton';
import { InlineError } from '../ui/InlineError';
import { PillButton } from '../ui/PillButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function OutfitCard({ outfit, isWornToday }: { outfit: Outfit; isWornToday: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { formatCostPerWear } = useItemLabels();
  const { dateError, logToday, logPickedDay } = useLogControls(outfit.currentMembers, outfit);
  const { name, costPerWear, unwornCount, isLoggable } = outfit;
  const archivedCount = outfit.members.length - outfit.currentMembers.length;
  const summary = [
    t('items.count', { count: outfit.members.length }),
    ...(archivedCount > 0 ? [t('items.archivedCount', { count: archivedCount })] : []),
    t('outfits.logCount', { count: outfit.logCount }),
  ];
  const unwornNote =
    costPerWear !== null && unwornCount > 0
      ? t('outfits.unwornCount', { count: unwornCount })
      : undefined;
  const status = isLoggable
    ? joinDetails(formatCostPerWear(costPerWear), unwornNote)
    : t('outfits.needsItems');
  const openOutfit = () => navigation.navigate('OutfitDetail', { presetId: outfit.id });
  const Line = isCompact ? Column : Row;

  return (
    <Card style={styles.card}>
      {/* The summary below opens the same screen, so screen readers skip the collage. */}
      <Touchable aria-hidden label={name} focusable={false} onPress={openOutfit}>
        <GarmentCollage items={outfit.members} height={100} />
      </Touchable>
      <Line gap="sm">
        <Touchable
          label={joinDetails(name, ...summary, status)}
          onPress={openOutfit}
          style={[styles.summary, !isCompact && styles.flexible]}
        >
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <DetailLine parts={summary} />
          {isLoggable ? (
            <CostLine costMinor={costPerWear} detail={unwornNote} />
          ) : (
            <Badge label={status} />
          )}
        </Touchable>
        <Row style={styles.actions}>
          <PillButton
            text={t('outfits.log')}
            label={t('outfits.logLabel', { name })}
            isDone={isWornToday}
            disabled={!isLoggable}
            onPress={logToday}
            onLongPress={logPickedDay}
          />
          <IconButton
            variant="plain"
            icon="calendar-outline"
            label={t('outfits.pickDateLabel', { name })}
            disabled={!isLoggable}
            onPress={logPickedDay}
          />
        </Row>
      </Line>
      <InlineError message={dateError} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.md, marginBottom: SPACING.md },
  summary: { gap: 1, paddingLeft: SPACING.xs },
  flexible: { flex: 1 },
  actions: { gap: 0, marginRight: -SPACING.sm },
});
