import { RADIUS, SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

export const BUTTON_HEIGHT = 52;

const LABEL_COLORS = {
  primary: 'inverseText',
  secondary: 'text',
  destructive: 'inverseText',
  secondaryDestructive: 'danger',
  link: 'accent',
} satisfies Record<string, ColorName>;

type ButtonProps = TouchableProps & { variant?: keyof typeof LABEL_COLORS; icon?: IconName };

export function Button({ label, variant = 'primary', icon, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable label={label} style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant={variant === 'link' ? 'strong' : 'rowTitle'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => {
  const outlined = { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
    },
    primary: { backgroundColor: palette.primary },
    secondary: outlined,
    destructive: { backgroundColor: palette.destructive },
    secondaryDestructive: outlined,
    link: { minHeight: 44 },
  };
});
