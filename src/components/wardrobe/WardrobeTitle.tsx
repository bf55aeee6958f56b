import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { Touchable } from '../ui/Touchable';

type WardrobeTitleProps = { itemCount: number; wornTodayCount: number };

export const WardrobeTitle = memo(function WardrobeTitleView({
  itemCount,
  wornTodayCount,
}: WardrobeTitleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const countLabel = t('items.count', { count: itemCount });
  const todayLabel =
    wornTodayCount > 0
      ? t('wardrobe.wornToday', { count: wornTodayCount })
      : t('wardrobe.logToday');

  const subtitle = (
    <Touchable
      label={`${countLabel} · ${todayLabel}`}
      accessibilityHint={t('wardrobe.logTodayHint')}
      onPress={() => navigation.navigate('LogDay', { day: clock.getToday() })}
      style={styles.subtitle}
    >
      <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} variant="smallBody" color="mutedText">
        {countLabel} ·{' '}
        <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} variant="label" color="accent">
          {todayLabel}
        </Text>
      </Text>
      <Icon name="chevron-forward" size={13} color="accent" />
    </Touchable>
  );

  return (
    <TitleBar variant="tab" title={t('common.tabs.Wardrobe')} subtitle={subtitle}>
      <IconButton
        icon="calculator-outline"
        label={t('forecast.title')}
        onPress={() => navigation.navigate('Forecast')}
      />
      <IconButton
        icon="calendar-outline"
        label={t('calendar.title')}
        onPress={() => navigation.navigate('Calendar')}
      />
    </TitleBar>
  );
});

const styles = StyleSheet.create({
  // The target extends up over the title, so that the line itself stays 20 points high.
  subtitle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -24,
    paddingTop: 24,
  },
});
