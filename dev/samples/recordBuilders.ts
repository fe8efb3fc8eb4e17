import {
  addDays,
  DEFAULT_HOUSEHOLD,
  getLocalDate,
  UNEDITED_TASK_STATE,
  type Box,
  type BoxStatusRecord,
  type CalendarDate,
  type Cost,
  type Move,
  type MoveChildMetadata,
  type Room,
  type Task,
  type TaskRecord,
} from '@boxturtle/domain';
import uniqueId from 'lodash/uniqueId';

/** The default `id` of `buildMove` and the default `moveId` of the other builders. */
export const MOVE_ID = 'move-1';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

export function getDateFromToday(dayCount: number): CalendarDate {
  return addDays(getLocalDate(new Date()), dayCount);
}

export function buildMetadata(idPrefix: string): MoveChildMetadata {
  return {
    id: uniqueId(`${idPrefix}-generated-`),
    moveId: MOVE_ID,
    updatedAt: CREATED_AT,
    deleted: false,
  };
}

export function buildMove(overrides: Partial<Move> = {}): Move {
  return {
    ...DEFAULT_HOUSEHOLD,
    id: MOVE_ID,
    name: 'Maple Street',
    movingDate: getDateFromToday(60),
    moveType: 'apartment',
    currency: 'USD',
    taskSchedules: {},
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    ...buildMetadata('room'),
    name: 'Kitchen',
    color: 'green',
    roomType: 'kitchen',
    isOrigin: true,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildCustomTask(overrides: Partial<TaskRecord> = {}): TaskRecord {
  return {
    ...buildMetadata('task'),
    ...UNEDITED_TASK_STATE,
    templateKey: null,
    roomId: null,
    list: 'moving',
    title: 'Return the ladder',
    dayOffset: -60,
    scheduledAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns the row that an edit of the generated `task` would store. */
export function buildTaskRecord(task: Task, overrides: Partial<TaskRecord>): TaskRecord {
  const { id, moveId, templateKey, roomId, list, title } = task;
  const identity = { id, moveId, templateKey, roomId, list, title };
  return { ...buildMetadata('task'), ...UNEDITED_TASK_STATE, ...identity, ...overrides };
}

export function buildCost(overrides: Partial<Cost> = {}): Cost {
  return {
    ...buildMetadata('cost'),
    title: 'Crew and truck',
    category: 'movers',
    estimatedCents: 0,
    paidCents: 0,
    refundable: false,
    refunded: false,
    withheldCents: 0,
    date: getDateFromToday(0),
    ...overrides,
  };
}

export function buildBox(overrides: Partial<Box> & Pick<Box, 'roomId'>): Box {
  return { ...buildMetadata('box'), number: 1, items: [], fragile: false, notes: '', ...overrides };
}

export function buildBoxStatus(box: Box, status: BoxStatusRecord['status']): BoxStatusRecord {
  return {
    ...buildMetadata('status'),
    id: box.id,
    moveId: box.moveId,
    status,
    statusAt: CREATED_AT,
  };
}
