import isObject from 'lodash/isObject';
import { mixed, number, object, string, type ObjectSchema } from 'yup';
import { isCalendarDate, type CalendarDate } from '../dates';
import { MOVE_TYPES, type MoveType } from '../moves';
import { createTextSchema } from '../text';

export const MAX_QUESTION_LENGTH = 1000;
export const DAILY_QUESTION_LIMIT = 50;

/** The body of `POST /assistant`. */
export interface AssistantRequest {
  text: string;
  type: MoveType;
  /** The moving date. */
  date: CalendarDate;
  percentDone: number;
  /** The device's current date; defaults to the server's. */
  clientDate?: CalendarDate;
  /** Template keys of the move's open tasks. When absent, every task of `type` may be open. */
  openTaskKeys?: string[];
  /** Due dates of rescheduled tasks by template key. */
  taskDueDates?: Record<string, CalendarDate>;
}

export interface AssistantResponse {
  text: string;
}

function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

function isDateRecord(value: unknown): value is Record<string, CalendarDate> {
  return isObject(value) && Object.values(value).every(isCalendarDate);
}

const calendarDateSchema = string().test(
  'calendarDate',
  '${path} must be a date as YYYY-MM-DD',
  (value) => value === undefined || isCalendarDate(value),
);

export const assistantRequestSchema: ObjectSchema<AssistantRequest> = object({
  text: createTextSchema(MAX_QUESTION_LENGTH).required('Type a question first'),
  type: string().required().oneOf(MOVE_TYPES),
  date: calendarDateSchema.required(),
  percentDone: number().required().min(0).max(100),
  clientDate: calendarDateSchema,
  // `array(string())` would run a separate validation for each of several hundred keys.
  openTaskKeys: mixed(isStringArray),
  taskDueDates: mixed(isDateRecord),
});
