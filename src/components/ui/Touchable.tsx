import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

export type TouchableProps = Omit<PressableProps, 'style' | 'aria-label' | 'onPress'> & {
  /** The screen reader's name for the control. It starts with the visible text. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a minimum target size and a pressed state. */
export function Touchable({ label, role = 'button', onPress, style, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.pressedScale,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.75 },
  pressedScale: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
