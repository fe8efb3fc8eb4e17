import type { Network } from '../../mobile/services/network/network';
import { createEmitter } from './emitter';

export interface FakeNetwork extends Network {
  /** Notifies the subscribers. The default is online. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const connectivityChanges = createEmitter<boolean>();
  let isOnline = true;

  return {
    isOnline: async () => isOnline,
    subscribeToConnectivity: connectivityChanges.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      connectivityChanges.emit(isOnline);
    },
  };
}
