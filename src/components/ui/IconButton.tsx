import { RADIUS } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { BUTTON_HEIGHT } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  icon: IconName;
  /** `square` matches the height of a `Button`; `plain` has no outline. */
  variant?: 'round' | 'square' | 'plain';
};

export function IconButton({ icon, variant = 'round', style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={21} color={variant === 'plain' ? 'accent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => {
  const outlined = { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border };
  return {
    button: { alignItems: 'center', justifyContent: 'center' },
    round: { ...outlined, borderRadius: RADIUS.pill },
    square: {
      ...outlined,
      width: BUTTON_HEIGHT,
      minHeight: BUTTON_HEIGHT,
      borderRadius: RADIUS.control,
    },
    plain: {},
  };
});
