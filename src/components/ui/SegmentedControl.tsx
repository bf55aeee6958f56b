import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              color={isSelected ? 'accent' : 'text'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              isCentered
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.card,
  },
  selectedSegment: { borderColor: palette.accentBorder, backgroundColor: palette.accentFill },
}));
