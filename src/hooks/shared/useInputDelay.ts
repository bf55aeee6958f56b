import { useEffect, useState } from 'react';

const INPUT_DELAY_MS = 350;

/**
 * Returns whether a control that has just mounted should accept touches yet. It can appear under
 * the finger, and must not take the second tap of a double tap.
 */
export function useInputDelay(): boolean {
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return acceptsInput;
}
