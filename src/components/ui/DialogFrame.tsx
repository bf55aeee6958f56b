import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import { useBackHandler } from '../../hooks/shared/useBackHandler';
import { useEntranceStyle } from '../../hooks/shared/useEntranceStyle';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Scrim } from './Scrim';
import { Text } from './Text';

type DialogFrameProps = { title: string; onDismiss?(): void; children: ReactNode };

/**
 * A centred card over the app. It is not a native modal: on iOS that would hide toasts, and could
 * not open while a sheet is closing.
 */
export function DialogFrame({ title, onDismiss, children }: DialogFrameProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(SPACING.md);
  useAnnouncement(title);
  useBackHandler(true, onDismiss);
  return (
    <Scrim alignment="center" onDismiss={onDismiss}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.card, { marginBottom: bottom + SPACING.md }, entranceStyle]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="header">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Animated.View>
    </Scrim>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
}));
