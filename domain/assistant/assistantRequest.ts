import type { CalendarDate } from '../dates';
import type { MoveType } from '../moves';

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
}

export interface AssistantResponse {
  text: string;
}
