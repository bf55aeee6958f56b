import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  onPress(): void;
};

export function Chip({ label, isSelected = false, icon, role = 'radio', onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

/** One scrolling line of chips that extends through the screen gutters. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
}));
