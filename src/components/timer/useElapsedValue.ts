import { useCallback, useSyncExternalStore } from 'react';
import { computeElapsedMs, computeElapsedSec } from '../../domain/timer';
import type { Session } from '../../types/entities';

/** Calls `onTick` each time the elapsed time of an active run reaches a whole second. */
function subscribeToTicks(session: Session, onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    if (session.status !== 'running' || session.pausedAt !== null) return;
    const delayMs = 1000 - (computeElapsedMs(session, Date.now()) % 1000);
    timeoutId = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}

/** Returns `select(elapsedSec)`, and renders the caller again only when that value changes. */
export function useElapsedValue<Value extends number | boolean>(
  session: Session,
  select: (elapsedSec: number) => Value,
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToTicks(session, onTick),
    [session],
  );
  return useSyncExternalStore(subscribe, () => select(computeElapsedSec(session, Date.now())));
}

export function useElapsedSec(session: Session): number {
  return useElapsedValue(session, (elapsedSec) => elapsedSec);
}
