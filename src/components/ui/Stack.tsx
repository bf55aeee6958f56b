import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { SPACING } from '../../theme/metrics';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space in its parent. */
  isFlexible?: boolean;
};

export function Column({ gap, isFlexible, style, ...props }: StackProps) {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({ gap = 'sm', style, ...props }: StackProps) {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

/** Puts two children at opposite ends of a line, or on two lines when they do not fit. */
export function SpreadRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
