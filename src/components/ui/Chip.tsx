import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { joinDetails } from '../../modules/text/text';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  /** Follows `label` for screen readers, where `label` alone is ambiguous. */
  groupLabel?: string;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  onPress(): void;
};

export function Chip({
  label,
  groupLabel,
  isSelected = false,
  icon,
  role = 'radio',
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      label={joinDetails(label, groupLabel)}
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

/** Makes a scroll view or list one line of chips that extends through the screen gutters. */
export const CHIP_SCROLLER_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  contentContainerStyle: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
} as const;

export function ChipScroller({ children }: { children: ReactNode }) {
  return <ScrollView {...CHIP_SCROLLER_PROPS}>{children}</ScrollView>;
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
}));
