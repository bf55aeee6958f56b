import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

type ScrimProps = { alignment: 'center' | 'flex-end'; onDismiss?(): void; children: ReactNode };

/** Dims and blocks the screen, and keeps `children` above the keyboard. */
export function Scrim({ alignment, onDismiss, children }: ScrimProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View collapsable={false} style={styles.scrim} onAccessibilityEscape={onDismiss}>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: alignment, paddingTop: insets.top + SPACING.md }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
