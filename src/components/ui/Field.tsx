import { useContext, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RevealFieldContext } from '../../hooks/shared/useFieldReveal';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { InlineError } from './InlineError';
import { Text } from './Text';

export type FieldProps = {
  label?: string;
  error?: string;
  hint?: string;
  /** Scrolls the field into view when it becomes true, and again when it changes to a new number. */
  revealKey?: boolean | number;
};

/** A label, a control, and its error or hint. */
export function Field({
  label,
  error,
  hint,
  revealKey,
  isPinnedToTop = false,
  children,
}: FieldProps & { isPinnedToTop?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);

  useEffect(
    () => (revealKey ? revealField({ view: viewRef.current, isPinnedToTop }) : undefined),
    [isPinnedToTop, revealField, revealKey],
  );

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? (
        <Text variant="label" color="mutedText" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
      {/* A new key announces an unchanged error again after another rejected save. */}
      <InlineError key={typeof revealKey === 'number' ? revealKey : 0} message={error} />
      {hint && !error ? (
        <Text variant="caption" color="mutedText" style={styles.label}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outline shared by text, search and selection fields. */
export function useFieldBoxStyle(state: { isFocused?: boolean; hasError?: boolean } = {}) {
  const styles = useStyles();
  return [styles.box, state.isFocused && styles.focusedBox, state.hasError && styles.invalidBox];
}

const useStyles = createStyleHook(palette => ({
  field: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  focusedBox: { borderColor: palette.accent },
  invalidBox: { borderColor: palette.danger },
}));
