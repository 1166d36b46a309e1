import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Spins only for a pull, not for each poll in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  const onPull = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return <RefreshControl refreshing={pulled} onRefresh={onPull} />;
}
