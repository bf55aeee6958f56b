import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Text } from './Text';

export function Badge({ label }: { label: string }) {
  return (
    <View style={useStyles().badge}>
      <Text variant="smallLabel" color="accent">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentFill,
  },
}));
