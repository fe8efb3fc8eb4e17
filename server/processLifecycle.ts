import { formatStartupError } from './errorDetails';

/** Calls `close` on the first SIGINT or SIGTERM; the process exits once its handles are closed. */
export function closeOnSignal(close: () => Promise<void>): void {
  // Listeners stay registered: a terminal and a parent npm process each deliver the same signal.
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void signalReceived.then(close);
}

export function exitWithStartupError(error: unknown): never {
  console.error(`Server failed to start: ${formatStartupError(error)}`);
  process.exit(1);
}
