import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

type MessageCardProps = {
  title: string;
  body: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty, no-match or error state. */
export function MessageCard({ title, body, icon, illustration, children }: MessageCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={26} color="accent" />
        </View>
      )}
      <Column gap="sm">
        <Text role="heading" variant={illustration ? 'header' : 'section'} isCentered>
          {title}
        </Text>
        <Text variant="smallBody" color="mutedText" isCentered>
          {body}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentFill,
  },
}));
