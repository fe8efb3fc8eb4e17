import { getChangedFields, getNextUpdatedAt, isNewerVersion } from '..';

const now = new Date('2027-01-08T12:00:00.000Z');
const version = { updatedAt: '2027-01-08T12:00:00.000Z', deleted: false, data: { name: 'A' } };

it('uses the current time for an edit of an older version', () => {
  expect(getNextUpdatedAt('2027-01-01T00:00:00.000Z', now)).toBe('2027-01-08T12:00:00.000Z');
});

it('exceeds the timestamp of a version from a fast clock', () => {
  expect(getNextUpdatedAt('2027-01-09T12:00:00.000Z', now)).toBe('2027-01-09T12:00:00.001Z');
});

it.each([{ updatedAt: '2027-01-08T12:00:00.001Z' }, { deleted: true }, { data: { name: 'B' } }])(
  'prefers the version with %o in either order',
  (overrides) => {
    const winningVersion = { ...version, ...overrides };

    expect([
      isNewerVersion(winningVersion, version),
      isNewerVersion(version, winningVersion),
    ]).toEqual([true, false]);
  },
);

it('returns only the fields whose value changed', () => {
  expect(getChangedFields({ items: ['a'], notes: '' }, { items: ['a'], notes: 'x' })).toEqual({
    notes: 'x',
  });
});
