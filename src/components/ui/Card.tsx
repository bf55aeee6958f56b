import { Children } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

type CardProps = ViewProps & {
  /** `highlight` adds the green corner of a screen's main figure; `accent` tints the card. */
  variant?: 'plain' | 'highlight' | 'accent';
};

export function Card({ variant = 'plain', style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, variant === 'accent' && styles.accentCard, style]} {...props}>
      {variant === 'highlight' && <View style={styles.corner} />}
      {children}
    </View>
  );
}

type CardSegmentProps = { index: number; count: number; children: ReactNode };

/** Row `index` of `count` rows that together look like one card, for virtualised lists. */
export function CardSegment({ index, count, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.firstSegment,
        index === count - 1 && styles.lastSegment,
      ]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of `children` separated by rules. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  accentCard: { borderColor: palette.accentBorder, backgroundColor: palette.accentFill },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 108,
    height: 56,
    borderTopRightRadius: RADIUS.card - 1,
    borderBottomLeftRadius: 56,
    backgroundColor: palette.highlightFill,
  },
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: palette.border },
}));
