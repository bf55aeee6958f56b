import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one is still running. */
export function useSingleFlight<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (...actionArguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action(...actionArguments);
    } finally {
      isRunningRef.current = false;
    }
  };
}
