import { createContext, useContext } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_BAR_CLEARANCE, CONTENT_COLUMN, SCREEN_GUTTER, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

type ScreenProps = {
  /** Stays above the scrolling `children`. */
  header?: ReactNode;
  /** Stays below the scrolling `children`, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** Lets the last row of a list scroll above a toast. */
const TOAST_CLEARANCE = 64;

const HasFooterContext = createContext(false);

/** Owns the backdrop, the safe areas and keyboard avoidance of every screen. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={styles.backdrop}>
        <View style={styles.upperCircle} />
        <View style={styles.lowerCircle} />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the footer already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.body,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header && <View style={styles.bar}>{header}</View>}
        <HasFooterContext value={Boolean(footer)}>
          <View style={styles.body}>{children}</View>
        </HasFooterContext>
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            <View style={[styles.bar, styles.footerBar]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The content container of a screen's list or scroll view. It ends clear of the bottom bars. */
export function useScreenContentStyle(): ViewStyle {
  const hasFooter = useContext(HasFooterContext);
  const { bottom } = useSafeAreaInsets();
  return {
    ...CONTENT_COLUMN,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: hasFooter ? SPACING.lg : bottom + BOTTOM_BAR_CLEARANCE + TOAST_CLEARANCE,
  };
}

const useStyles = createStyleHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  upperCircle: {
    position: 'absolute',
    top: -120,
    right: -60,
    width: 260,
    height: 260,
    borderRadius: 130,
    backgroundColor: palette.upperCircle,
  },
  lowerCircle: {
    position: 'absolute',
    bottom: 120,
    left: -100,
    width: 220,
    height: 220,
    borderRadius: 110,
    backgroundColor: palette.lowerCircle,
  },
  body: { flex: 1 },
  bar: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  footer: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.background },
  footerBar: { gap: SPACING.xs },
}));
