import type { CalendarDate } from '../dates';
import type { RecordMetadata } from '../records/recordMetadata';

export const MOVE_TYPES = [
  'apartment',
  'house',
  'longDistance',
  'college',
  'downsizing',
  'military',
] as const;
export type MoveType = (typeof MOVE_TYPES)[number];

export const MOVE_TYPE_LABELS: Record<MoveType, string> = {
  apartment: 'Apartment to apartment',
  house: 'House to house',
  longDistance: 'Long distance',
  college: 'College move-in',
  downsizing: 'Downsizing',
  military: 'Military relocation',
};

export const TENURES = ['rent', 'own'] as const;
export type Tenure = (typeof TENURES)[number];

/** A null tenure is unanswered; `resolveHousehold` applies the move type's default. */
export interface Household {
  hasKids: boolean;
  hasPets: boolean;
  hasVehicle: boolean;
  hiresMovers: boolean;
  originTenure: Tenure | null;
  destinationTenure: Tenure | null;
}

export const DEFAULT_HOUSEHOLD: Household = {
  hasKids: true,
  hasPets: true,
  hasVehicle: true,
  hiresMovers: true,
  originTenure: null,
  destinationTenure: null,
};

/** A due date as a day count from the moving date (negative before it), and when it was set. */
export interface TaskSchedule {
  dayOffset: number;
  scheduledAt: string;
}

export interface Move extends RecordMetadata, Household {
  name: string;
  movingDate: CalendarDate;
  moveType: MoveType;
  /** ISO 4217 code. */
  currency: string;
  createdAt: string;
  /** Results of `rescheduleOverdueTasks` by task id, stored here so that no task row is written. */
  taskSchedules: Record<string, TaskSchedule>;
}

const DEFAULT_TENURES: Record<MoveType, Tenure | null> = {
  apartment: 'rent',
  house: 'own',
  longDistance: 'rent',
  college: null,
  downsizing: 'own',
  military: 'rent',
};

export function isTenureEditable(moveType: MoveType): boolean {
  return moveType !== 'apartment' && moveType !== 'college';
}

/** Returns the options in effect for `move.moveType`. Both tenures are null for college. */
export function resolveHousehold(move: Household & { moveType: MoveType }): Household {
  const { hasKids, hasPets, hasVehicle, hiresMovers, moveType } = move;
  const resolveTenure = (tenure: Tenure | null): Tenure | null =>
    tenure !== null && isTenureEditable(moveType) ? tenure : DEFAULT_TENURES[moveType];
  return {
    hasKids,
    hasPets,
    hasVehicle,
    hiresMovers,
    originTenure: resolveTenure(move.originTenure),
    destinationTenure: resolveTenure(move.destinationTenure),
  };
}
