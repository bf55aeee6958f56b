import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { HangerMark } from '../../components/garments/HangerMark';
import { createStyleHook } from '../../theme/theme';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useStyles().screen}>
      <StatusBar barStyle="light-content" />
      <HangerMark size={154} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
    backgroundColor: palette.brand,
  },
}));
