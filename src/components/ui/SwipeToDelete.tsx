import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SwipeToDeleteProps = { label: string; onDelete(): void; children: ReactNode };

/** A row that reveals Delete when swiped left. Screen readers get Delete as an action. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const deleteLabel = t('common.delete');

  function renderDeleteButton() {
    return (
      <Touchable label={`${deleteLabel}: ${label}`} onPress={onDelete} style={styles.deleteButton}>
        <Icon name="trash-outline" size={18} color="inverseText" />
        <Text variant="strong" color="inverseText">
          {deleteLabel}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteButton}
      rightThreshold={40}
      overshootRight={false}
    >
      <View
        accessible
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={onDelete}
        style={styles.row}
      >
        {children}
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook(palette => ({
  row: { backgroundColor: palette.card },
  deleteButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.destructive,
  },
}));
