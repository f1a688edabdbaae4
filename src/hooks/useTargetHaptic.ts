import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { computeElapsedMs } from '../domain/timer';
import { useAppSelector } from '../store/hooks';
import { selectActiveRun } from '../store/selectors';

/** Plays one haptic when the active run reaches its target, on whichever screen is open. */
export function useTargetHaptic(): void {
  const { haptics } = useServices();
  const activeRun = useAppSelector(selectActiveRun);
  useEffect(() => {
    if (!activeRun) return;
    const remainingMs = activeRun.targetMin * 60_000 - computeElapsedMs(activeRun, Date.now());
    if (remainingMs <= 0) return;
    const timeoutId = setTimeout(() => haptics.playSuccess(), remainingMs);
    return () => clearTimeout(timeoutId);
  }, [activeRun, haptics]);
}
