import { useWindowDimensions, View } from 'react-native';
import { useCardContentWidth } from '../../hooks/shared/useCardContentWidth';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { Text } from './Text';

type Fact = { label: string; value: string; color?: ColorName };

const DIVIDER_WIDTH = 15;

/** Uses the average character widths of the label and value variants. */
function estimateWidth({ label, value }: Fact): number {
  return Math.max(label.length * 6.5, value.length * 11);
}

/** A few labelled figures under a rule: side by side, or one to a line when they are long. */
export function FactRow({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = useCardContentWidth();
  const textWidth = facts.reduce((sum, fact) => sum + estimateWidth(fact) * fontScale, 0);
  const isStacked = textWidth + (facts.length - 1) * DIVIDER_WIDTH > width;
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
