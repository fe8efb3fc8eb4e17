import { getDefaultScanTarget, getScanOutcome } from '../scanOutcome';

describe('getScanOutcome', () => {
  it.each([
    ['packed', 'loaded', 'advanced'],
    ['loaded', 'unloaded', 'advanced'],
    ['unloaded', 'inRoom', 'advanced'],
    ['inRoom', 'unpacked', 'advanced'],
    ['loaded', 'loaded', 'repeated'],
    ['inRoom', 'loaded', 'repeated'],
    ['unpacked', 'unpacked', 'repeated'],
    ['packed', 'unloaded', 'skipped'],
    ['loaded', 'unpacked', 'skipped'],
  ])('classifies status %s with targetStatus %s as %s', (status, targetStatus, expectedOutcome) => {
    expect(getScanOutcome(status, targetStatus)).toBe(expectedOutcome);
  });
});

describe('getDefaultScanTarget', () => {
  it.each([
    [[], 'loaded'],
    [['packed', 'loaded'], 'loaded'],
    [['loaded', 'loaded'], 'unloaded'],
    [['packed', 'loaded', 'inRoom'], 'unloaded'],
    [['packed', 'unloaded'], 'inRoom'],
    [['inRoom', 'unpacked'], 'unpacked'],
    [['packed', 'unpacked'], 'loaded'],
  ])('maps the statuses %j to %s', (statuses, expectedStatus) => {
    expect(getDefaultScanTarget(statuses.map((status) => ({ status })))).toBe(expectedStatus);
  });
});
