import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

type PillButtonProps = TouchableProps & { text: string; isDone?: boolean };

/** The one-tap action of a list row. With `isDone` it turns green, at the same size. */
export function PillButton({ text, isDone = false, ...props }: PillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.pill, isDone && styles.donePill]} {...props}>
      <Text variant="label" color={isDone ? 'success' : 'accent'}>
        {text}
      </Text>
      {isDone && (
        <View style={styles.tick}>
          <Icon name="checkmark-circle" size={18} color="success" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.accentFill,
  },
  donePill: { borderColor: palette.successBorder, backgroundColor: palette.successFill },
  tick: {
    position: 'absolute',
    top: -6,
    right: -3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
