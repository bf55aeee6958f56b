import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

/** Decorative: the text beside it states the value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: palette.accent },
}));
