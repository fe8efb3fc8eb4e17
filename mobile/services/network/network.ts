export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
