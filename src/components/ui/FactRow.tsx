import { View } from 'react-native';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { Text } from './Text';

export type Fact = { label: string; value: string; color?: ColorName };

/** The most value characters that fit side by side on a 320-point screen. */
const MAX_INLINE_CHARACTER_COUNT = 19;

/** A few labelled figures under a rule: side by side, or one to a line when they are long. */
export function FactRow({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  const characterCount = facts.reduce((sum, fact) => sum + fact.value.length, 0);
  const isStacked = useIsCompact() || characterCount > MAX_INLINE_CHARACTER_COUNT;
  return (
    <View style={[styles.facts, !isStacked && styles.inlineFacts]}>
      {facts.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={
            isStacked ? styles.stackedFact : [styles.inlineFact, index > 0 && styles.dividedFact]
          }
        >
          <Text variant="smallLabel" color="mutedText">
            {label}
          </Text>
          <Text variant="section" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  facts: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  inlineFacts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  inlineFact: { flexGrow: 1, gap: 2 },
  dividedFact: { paddingLeft: 10, borderLeftWidth: 1, borderColor: palette.border },
  stackedFact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
