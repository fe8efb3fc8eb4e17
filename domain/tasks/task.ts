import type { MoveChildMetadata } from '../records/recordMetadata';
import type { TaskList } from '../templates';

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
