import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

/** Mounts `children` just after its parent's first paint. For content that starts off screen. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
