import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/shared/useAnnouncement';
import { useEntranceStyle } from '../../hooks/shared/useEntranceStyle';
import { useInputDelay } from '../../hooks/shared/useInputDelay';
import { joinDetails } from '../../modules/text/text';
import { hideToast, useToastStore } from '../../store/toastStore';
import type { ToastContent } from '../../store/toastStore';
import { BOTTOM_BAR_CLEARANCE, CONTENT_COLUMN, RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;

function ToastAction({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().action}>
      <Text variant="strong" color="toastAction">
        {label}
      </Text>
    </Touchable>
  );
}

function Toast({ content: { message, detail, isError, onUndo, link } }: { content: ToastContent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(SPACING.lg);
  const acceptsInput = useInputDelay();
  useAnnouncement(joinDetails(message, detail, onUndo && t('common.undoAvailable')));

  useEffect(() => {
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        !(onUndo && acceptsInput) && styles.passiveToast,
        { marginBottom: bottom + BOTTOM_BAR_CLEARANCE },
        entranceStyle,
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={24}
        color={isError ? 'toastDanger' : 'toastSuccess'}
      />
      <Column isFlexible style={link && styles.linkedText}>
        <Text variant="strong" color="inverseText" style={styles.message}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color="toastDetail">
            {detail}
          </Text>
        ) : null}
        {link && <ToastAction {...link} />}
      </Column>
      {onUndo && <ToastAction label={t('common.undo')} onPress={onUndo} />}
    </Animated.View>
  );
}

/** The layer stays mounted, because `KeyboardAvoidingView` learns of the keyboard from events. */
export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.layer, toast?.isError && styles.errorLayer]}
    >
      {toast && <Toast key={toast.id} content={toast} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(palette => ({
  layer: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  // A dialog covers other toasts, but an action inside it can fail and must say so.
  errorLayer: { zIndex: 1 },
  message: { fontSize: 14 },
  toast: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.toast,
    boxShadow: `0 8px 20px ${palette.shadow}`,
  },
  passiveToast: { pointerEvents: 'none' },
  linkedText: { paddingTop: SPACING.xs, marginBottom: -SPACING.sm },
  action: { justifyContent: 'center' },
}));
