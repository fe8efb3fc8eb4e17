import chunk from 'lodash/chunk';

export interface JobContext {
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

const BATCH_SIZE = 20;

/** Yields to the event loop after each batch. Rejects once `signal` is aborted. */
export async function mapInBatches<Value, Result>(
  values: Value[],
  mapValue: (value: Value) => Result | Promise<Result>,
  { signal, onProgress }: JobContext,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(values, BATCH_SIZE)) {
    results.push(...(await Promise.all(batch.map(mapValue))));
    // A single batch ends too soon for a progress indicator.
    if (values.length > BATCH_SIZE) onProgress((results.length * 100) / values.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) {
      throw new Error(`signal was aborted after ${results.length} of ${values.length} values`);
    }
  }
  return results;
}
