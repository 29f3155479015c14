import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the user comes back to the app. */
export function useForeground(listener: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  }, [listener]);
}
