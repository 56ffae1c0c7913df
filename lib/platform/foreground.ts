import { AppState } from 'react-native';

/** "Inactive" is a passing state on iOS, under a permission prompt or a notification, so it is not reported. */
export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
