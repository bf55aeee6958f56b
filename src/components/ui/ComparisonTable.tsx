import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Row } from './Stack';
import { Text } from './Text';

/** The first of `rows` holds the column headers, and the first cell of each row its label. */
export function ComparisonTable({ rows: [headers = [], ...rows] }: { rows: string[][] }) {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <Row aria-hidden>
        {headers.map(header => (
          <Text
            key={header}
            variant="smallLabel"
            color="mutedText"
            style={[styles.cell, styles.value]}
          >
            {header}
          </Text>
        ))}
      </Row>
      {rows.map(([label, ...values]) => (
        <Row
          key={label}
          accessible
          aria-label={`${label}: ${values.map((value, index) => `${headers[index + 1]} ${value}`).join(', ')}`}
        >
          <Text variant="smallBody" style={styles.cell}>
            {label}
          </Text>
          {values.map((value, index) => (
            <Text key={index} variant="amount" style={[styles.cell, styles.value]}>
              {value}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  table: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.background,
  },
  cell: { flex: 1 },
  value: { textAlign: 'right' },
}));
