import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { HangerMark } from '../../components/garments/HangerMark';
import { Badge } from '../../components/ui/Badge';
import { ListCard } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { TitleBar } from '../../components/ui/TitleBar';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const appIcon = (
    <View style={styles.appIcon}>
      <HangerMark size={60} />
    </View>
  );
  return (
    <Screen header={<TitleBar title={t('settings.about')} />}>
      <ScreenScroll>
        <MessageCard
          illustration={appIcon}
          title={t('common.appName')}
          body={t('settings.aboutTagline')}
        >
          <View style={styles.version}>
            <Badge label={t('settings.version', { version })} />
          </View>
        </MessageCard>
        <SectionTitle title={t('settings.privacyTitle')} />
        <ListCard>
          <InfoRow
            icon="phone-portrait-outline"
            title={t('settings.privacyOnDeviceTitle')}
            detail={t('settings.privacyOnDevice')}
          />
          <InfoRow
            icon="share-outline"
            title={t('settings.privacyCopiesTitle')}
            detail={t('settings.privacyCopies')}
          />
        </ListCard>
        <Text variant="caption" color="mutedText" isCentered>
          {t('settings.credits')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createStyleHook(palette => ({
  appIcon: {
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.brand,
  },
  version: { alignSelf: 'center' },
}));
