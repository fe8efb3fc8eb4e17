import countBy from 'lodash/countBy';
import times from 'lodash/times';

export const EARLIER = '2027-03-01T09:00:00.000Z';
export const LATER = '2027-03-01T11:00:00.000Z';

export function buildChange(overrides = {}) {
  return {
    recordType: 'box',
    id: 'box-1',
    updatedAt: '2027-03-01T10:00:00.000Z',
    deleted: false,
    data: { moveId: 'move-1', items: ['coffee maker'] },
    ...overrides,
  };
}

export function buildChanges(changeCount, overrides = {}) {
  return times(changeCount, (index) => buildChange({ id: `box-${index}`, ...overrides }));
}

export function buildJpeg(byteCount = 100) {
  return Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff, 0x00]));
}

/** Calls `sendRequest` `requestCount` times concurrently and counts the responses by status. */
export async function countParallelStatuses(requestCount, sendRequest) {
  return countBy(await Promise.all(times(requestCount, sendRequest)), 'status');
}
