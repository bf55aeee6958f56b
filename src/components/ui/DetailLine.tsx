import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from './Text';

const SEPARATOR_WIDTH = 12;

/** Muted `parts` between dots. It wraps between parts, and clips the dot that would start a line. */
export function DetailLine({
  parts,
  maxLineCount = 3,
}: {
  parts: ReactNode[];
  maxLineCount?: number;
}) {
  const gap = SEPARATOR_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return (
    <View style={[styles.parts, { columnGap: gap }]}>
      {parts.map((part, index) => (
        <View key={index} style={styles.part}>
          {index > 0 && (
            <Text
              variant="caption"
              color="mutedText"
              isCentered
              style={[styles.separator, { left: -gap, width: gap }]}
            >
              {' · '}
            </Text>
          )}
          <Text variant="caption" color="mutedText" numberOfLines={maxLineCount}>
            {part}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    overflow: 'hidden',
  },
  part: { maxWidth: '100%' },
  separator: { position: 'absolute' },
});
