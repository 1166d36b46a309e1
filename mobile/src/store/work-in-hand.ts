import { create } from 'zustand';

/** How many screens hold something that closing them would lose. */
const useHolds = create(() => 0);

export const hasWorkInHand = (): boolean => useHolds.getState() > 0;

/** Until the returned function is called. */
export function holdWork(): () => void {
  useHolds.setState((count) => count + 1);
  return () => useHolds.setState((count) => count - 1);
}

export function untilWorkIsPutDown(): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = useHolds.subscribe((count) => {
      if (count > 0) return;
      stopWatching();
      resolve();
    });
  });
}
