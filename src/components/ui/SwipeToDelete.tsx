import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function DeleteButton({ progress, onPress }: { progress: SharedValue<number>; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
    transform: [{ translateX: `${(1 - progress.get()) * 100}%` }],
  }));
  return (
    <Animated.View aria-hidden style={slideStyle}>
      <Touchable label={t('common.delete')} onPress={onPress} style={styles.deleteButton}>
        <Icon name="trash-outline" size={18} color="inverseText" />
        <Text variant="strong" color="inverseText">
          {t('common.delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

type SwipeToDeleteProps = { label: string; onDelete(): void; children: ReactNode };

/** A row that reveals Delete when swiped left. Screen readers get Delete as an action instead. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderDeleteButton = (progress: SharedValue<number>) => (
    <DeleteButton progress={progress} onPress={onDelete} />
  );
  return (
    <View
      accessible
      aria-label={label}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
    >
      {children}
      {/* An empty layer takes the swipe, so that the row stays readable beside Delete. */}
      <ReanimatedSwipeable
        renderRightActions={renderDeleteButton}
        rightThreshold={40}
        overshootRight={false}
        containerStyle={StyleSheet.absoluteFill}
        childrenContainerStyle={styles.swipeArea}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  swipeArea: { flex: 1 },
  deleteButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.destructive,
  },
}));
