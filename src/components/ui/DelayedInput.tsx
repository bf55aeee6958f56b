import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useInputDelay } from '../../hooks/shared/useInputDelay';

/** Wraps controls that replace another control when it is pressed. */
export function DelayedInput({ children }: { children: ReactNode }) {
  const pointerEvents = useInputDelay() ? 'auto' : 'none';
  return <View style={{ pointerEvents }}>{children}</View>;
}
