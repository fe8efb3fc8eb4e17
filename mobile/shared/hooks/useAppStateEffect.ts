import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function useAppStateListener(listener: (status: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => handleChange(status));
    return () => subscription.remove();
  }, []);
}

/** Calls `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  useAppStateListener((status) => {
    if (status === 'active') callback();
  });
}

/** Calls `callback` each time the app leaves the foreground. */
export function useBackgroundEffect(callback: () => void): void {
  useAppStateListener((status) => {
    if (status !== 'active') callback();
  });
}
