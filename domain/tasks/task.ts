import type { CalendarDate } from '../dates';
import type { MoveChildMetadata } from '../records/recordMetadata';
import type { TaskList, TaskTemplate } from '../templates';

/** The stored row of a custom task, or the user's edits to a template task. */
export interface TaskRecord extends MoveChildMetadata {
  /** Null for a custom task. */
  templateKey: string | null;
  /** The room of a packing task; null otherwise. */
  roomId: string | null;
  list: TaskList;
  title: string;
  notes: string;
  done: boolean;
  doneAt: string | null;
  hidden: boolean;
  /** Days from the moving date; null while a template task keeps its template's date. */
  dayOffset: number | null;
  /** When `dayOffset` was set; the later of this and `Move.taskSchedules[id]` applies. */
  scheduledAt: string | null;
}

export const UNEDITED_TASK_STATE = {
  notes: '',
  done: false,
  doneAt: null,
  hidden: false,
  dayOffset: null,
  scheduledAt: null,
} satisfies Partial<TaskRecord>;

/** A task as displayed: its template merged with its stored row. */
export interface Task extends Omit<TaskRecord, 'updatedAt' | 'deleted'> {
  /** Null for a custom task, and for a `templateKey` from a newer app version. */
  template: TaskTemplate | null;
  isCustom: boolean;
  /** False for a template task that is listed only because it is done. */
  isApplicable: boolean;
  why: string;
  tips: string[];
  dayOffset: number;
  weekOffset: number;
  dueDate: CalendarDate;
}

export function isCustomTask({ templateKey }: Pick<TaskRecord, 'templateKey'>): boolean {
  return templateKey === null;
}
