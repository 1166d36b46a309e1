import { AppState } from 'react-native';

export const isOnScreen = (): boolean => AppState.currentState === 'active';

export function onReturnToScreen(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
