import {
  buildBox,
  buildCost,
  buildCustomTask,
  buildMetadata,
  buildMove,
  buildRoom,
} from '../../../dev/samples/recordBuilders';
import { isValidChange } from '../isValidChange';
import { RECORD_TYPES } from '../recordTypes';

const INSTANT = '2027-01-08T12:00:00.000Z';
const METADATA = buildMetadata('record');
const RECORDS = {
  move: buildMove({ taskSchedules: { 'task-1': { dayOffset: -3, scheduledAt: INSTANT } } }),
  task: buildCustomTask(),
  room: buildRoom(),
  box: buildBox({ roomId: 'room-1', items: ['kettle'] }),
  boxStatus: { ...METADATA, status: 'loaded', statusAt: INSTANT },
  boxPhoto: { ...METADATA, boxId: 'box-1', width: 4, height: 3, bytes: 90, createdAt: INSTANT },
  essentialItem: { ...METADATA, defaultKey: null, category: 'pets', name: 'Leash', packed: true },
  cost: buildCost(),
  chatMessage: { ...METADATA, role: 'user', text: 'Hello', createdAt: INSTANT, failed: false },
};

function buildChange(recordType, fields = {}) {
  const { id, updatedAt, deleted, ...data } = { ...METADATA, ...RECORDS[recordType], ...fields };
  return JSON.parse(JSON.stringify({ recordType, id, updatedAt, deleted, data }));
}

it.each(RECORD_TYPES)('accepts a complete %s', (recordType) => {
  expect(isValidChange(buildChange(recordType))).toBe(true);
});

it('accepts an unknown field', () => {
  expect(isValidChange(buildChange('box', { weightGrams: 900 }))).toBe(true);
});

it('rejects an unknown recordType', () => {
  expect(isValidChange(buildChange('vehicle'))).toBe(false);
});

it.each([
  ['move', { movingDate: '2027-02-30' }],
  ['move', { moveType: 'international' }],
  ['move', { currency: 'dollars' }],
  ['move', { taskSchedules: null }],
  ['move', { taskSchedules: { 'task-1': null } }],
  ['task', { title: { text: 'Pack' } }],
  ['task', { dayOffset: 1e12 }],
  ['task', { doneAt: 'never' }],
  ['room', { color: 'mauve' }],
  ['box', { items: 'kettle' }],
  ['box', { items: [null] }],
  ['box', { moveId: undefined }],
  ['box', { id: 'constructor' }],
  ['boxStatus', { status: 'lost' }],
  ['boxPhoto', { width: null }],
  ['essentialItem', { category: 'garden' }],
  ['cost', { paidCents: '200' }],
  ['cost', { paidCents: -1 }],
  ['chatMessage', { role: 'system' }],
])('rejects a %s with %p', (recordType, fields) => {
  expect(isValidChange(buildChange(recordType, fields))).toBe(false);
});
