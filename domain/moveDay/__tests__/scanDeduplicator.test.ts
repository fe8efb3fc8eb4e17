import { ScanDeduplicator } from '../scanDeduplicator';

function recordFrames(frames) {
  const deduplicator = new ScanDeduplicator();
  return frames.map(([key, timeMs]) => deduplicator.recordFrame(key, timeMs));
}

it('reports a code once while it stays in view', () => {
  const frames = [0, 33, 1500, 3000, 4500].map((timeMs) => ['a', timeMs]);

  expect(recordFrames(frames)).toEqual([true, false, false, false, false]);
});

it('reports each of two alternating codes once', () => {
  const frames = ['a', 'b', 'a', 'b'].map((key, index) => [key, index * 33]);

  expect(recordFrames(frames)).toEqual([true, true, false, false]);
});

it('reports a code again after more than 2,000 ms out of view', () => {
  const frames = [0, 2000, 4001].map((timeMs) => ['a', timeMs]);

  expect(recordFrames(frames)).toEqual([true, false, true]);
});

it('ignores the last scanned code after extendLastScan', () => {
  const deduplicator = new ScanDeduplicator();
  deduplicator.recordFrame('a', 0);

  deduplicator.extendLastScan(60_000);

  expect(deduplicator.recordFrame('a', 61_000)).toBe(false);
});

it('reports an earlier code after extendLastScan', () => {
  const deduplicator = new ScanDeduplicator();
  deduplicator.recordFrame('a', 0);
  deduplicator.recordFrame('b', 10_000);

  deduplicator.extendLastScan(60_000);

  expect(deduplicator.recordFrame('a', 61_000)).toBe(true);
});
