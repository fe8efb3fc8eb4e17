import isBoolean from 'lodash/isBoolean';
import isString from 'lodash/isString';
import { COST_CATEGORIES } from '../costs/cost';
import { isCalendarDate } from '../dates';
import { ESSENTIAL_CATEGORIES } from '../essentials/essentialItem';
import { BOX_STATUSES } from '../moveDay/boxStatus';
import { MOVE_TYPES, TENURES } from '../moves/move';
import { ROOM_COLORS, ROOM_TYPES } from '../moves/room';
import { TASK_LISTS } from '../templates/taskTemplate';
import type { Change } from './change';
import { RECORD_TYPES, type RecordData, type RecordType } from './recordTypes';

type Predicate = (value: unknown) => boolean;

/** Keeps every due date within four-digit years. */
const MAX_DAY_OFFSET = 365_000;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function allowValues(values: readonly unknown[]): Predicate {
  return (value) => values.includes(value);
}

function allowNull(predicate: Predicate): Predicate {
  return (value) => value === null || predicate(value);
}

/** Ids are used as object keys, where a name such as "constructor" would always be present. */
const isId: Predicate = (value) => isString(value) && !(value in Object.prototype);
const isInstant: Predicate = (value) => isString(value) && !Number.isNaN(Date.parse(value));
const isCount: Predicate = (value) => Number.isSafeInteger(value) && Number(value) >= 0;
const isDayOffset: Predicate = (value) =>
  Number.isInteger(value) && Math.abs(Number(value)) <= MAX_DAY_OFFSET;
const isTaskSchedule: Predicate = (value) =>
  isObject(value) && isDayOffset(value.dayOffset) && isInstant(value.scheduledAt);

/** Predicates instead of yup schemas, because a restore checks every record on the UI thread. */
const FIELD_PREDICATES: { [Type in RecordType]: Record<keyof RecordData<Type>, Predicate> } = {
  move: {
    name: isString,
    movingDate: isCalendarDate,
    moveType: allowValues(MOVE_TYPES),
    currency: (value) => isString(value) && /^[A-Z]{3}$/.test(value),
    createdAt: isInstant,
    taskSchedules: (value) => isObject(value) && Object.values(value).every(isTaskSchedule),
    hasKids: isBoolean,
    hasPets: isBoolean,
    hasVehicle: isBoolean,
    hiresMovers: isBoolean,
    originTenure: allowNull(allowValues(TENURES)),
    destinationTenure: allowNull(allowValues(TENURES)),
  },
  task: {
    moveId: isId,
    templateKey: allowNull(isId),
    roomId: allowNull(isId),
    list: allowValues(TASK_LISTS),
    title: isString,
    notes: isString,
    done: isBoolean,
    doneAt: allowNull(isInstant),
    hidden: isBoolean,
    dayOffset: allowNull(isDayOffset),
    scheduledAt: allowNull(isInstant),
  },
  room: {
    moveId: isId,
    name: isString,
    color: allowValues(ROOM_COLORS),
    roomType: allowValues(ROOM_TYPES),
    isOrigin: isBoolean,
    sortIndex: Number.isFinite,
  },
  box: {
    moveId: isId,
    number: isCount,
    roomId: isId,
    items: (value) => Array.isArray(value) && value.every(isString),
    fragile: isBoolean,
    notes: isString,
  },
  boxStatus: { moveId: isId, status: allowValues(BOX_STATUSES), statusAt: isInstant },
  boxPhoto: {
    moveId: isId,
    boxId: isId,
    width: isCount,
    height: isCount,
    bytes: isCount,
    createdAt: isInstant,
  },
  essentialItem: {
    moveId: isId,
    defaultKey: allowNull(isId),
    category: allowValues(ESSENTIAL_CATEGORIES),
    name: isString,
    packed: isBoolean,
  },
  cost: {
    moveId: isId,
    title: isString,
    category: allowValues(COST_CATEGORIES),
    estimatedCents: isCount,
    paidCents: isCount,
    refundable: isBoolean,
    refunded: isBoolean,
    withheldCents: isCount,
    date: isCalendarDate,
  },
  chatMessage: {
    moveId: isId,
    role: allowValues(['user', 'assistant']),
    text: isString,
    createdAt: isInstant,
    failed: isBoolean,
  },
};

/**
 * Tests whether this app version can display a pulled `change`. The server checks only the
 * envelope, and may know more record types. Unknown fields in `change.data` are allowed.
 */
export function isValidChange({ recordType, id, data }: Change): boolean {
  if (!RECORD_TYPES.includes(recordType) || !isId(id)) return false;
  const predicates: Record<string, Predicate> = FIELD_PREDICATES[recordType];
  return Object.entries(predicates).every(([fieldName, isValid]) => isValid(data[fieldName]));
}
