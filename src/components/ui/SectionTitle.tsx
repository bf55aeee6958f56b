import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { SpreadRow } from './Stack';
import { Text } from './Text';

export function SectionTitle({ title, note }: { title: string; note?: string }) {
  return (
    <SpreadRow style={styles.row}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="mutedText">
          {note}
        </Text>
      ) : null}
    </SpreadRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.xs } });
