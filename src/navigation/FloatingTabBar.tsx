import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Wardrobe: 'shirt',
  Outfits: 'layers',
  Stats: 'stats-chart',
  Settings: 'settings',
} as const;

/** VoiceOver has no trait for `tab`, and would read the tabs as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const label = t(`common.tabs.${name}`);
    const isActive = index === state.index;
    const color = isActive ? 'accent' : 'mutedText';

    function handlePress() {
      // The event lets the active tab scroll to its top.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    }

    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        label={label}
        aria-selected={isActive}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={handlePress}
        style={styles.tab}
      >
        <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
          <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
        </View>
        <Text variant="smallLabel" color={color} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.layer, { bottom: insets.bottom + TAB_BAR_MARGIN }]}>
      <View role="tablist" style={styles.bar}>
        {tabs.slice(0, 2)}
        <Touchable
          label={t('items.add')}
          onPress={() => navigation.navigate('ItemForm')}
          style={styles.addButton}
        >
          <Icon name="add" size={28} color="inverseText" />
        </Touchable>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '93%',
    maxWidth: 480,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: `0 10px 18px ${palette.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, alignSelf: 'stretch' },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 28,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  activeIconPill: { backgroundColor: palette.accentFill },
  label: { letterSpacing: -0.3 },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
    boxShadow: `0 5px 12px ${palette.primary}55`,
  },
}));
