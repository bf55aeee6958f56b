import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFormatters } from '../../hooks/settings/useFormatters';

const DURATION_MS = 400;

type CounterProps = { from: number; to: number; onChange(value: number): void };

function Counter({ from, to, onChange }: CounterProps) {
  const value = useSharedValue(from);
  useEffect(() => {
    value.set(withTiming(to, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [to, value]);
  useAnimatedReaction(
    () => Math.round(value.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(onChange, current);
      }
    },
  );
  return null;
}

/** Text content that counts to a changed `amountMinor`. It holds no animation state while idle. */
export function CountingAmount({ amountMinor }: { amountMinor: number }) {
  const { formatMoney } = useFormatters();
  const [shownAmount, setShownAmount] = useState(amountMinor);
  return (
    <>
      {formatMoney(shownAmount)}
      {shownAmount !== amountMinor && (
        <Counter from={shownAmount} to={amountMinor} onChange={setShownAmount} />
      )}
    </>
  );
}
