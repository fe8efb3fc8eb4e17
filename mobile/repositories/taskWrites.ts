import {
  getNextUpdatedAt,
  rescheduleOverdueTasks,
  UNEDITED_TASK_STATE,
  type Task,
  type TaskRecord,
} from '@boxturtle/domain';
import max from 'lodash/max';
import type { RecordWriter } from './recordWriter';

type TaskEdits = Partial<Pick<TaskRecord, keyof typeof UNEDITED_TASK_STATE | 'title'>>;

/** Creates the row of a template task at its first edit. */
export async function updateTask(
  writer: RecordWriter,
  task: Task,
  edits: TaskEdits,
): Promise<void> {
  const { moveId, templateKey, roomId, list, title } = task;
  const defaults = { ...UNEDITED_TASK_STATE, moveId, templateKey, roomId, list, title };
  await writer.upsertRecord('task', task.id, defaults, edits);
}

export async function setTasksDone(
  writer: RecordWriter,
  tasks: Task[],
  done: boolean,
): Promise<void> {
  const doneAt = done ? writer.now.toISOString() : null;
  for (const task of tasks) await updateTask(writer, task, { done, doneAt });
}

export async function setTasksHidden(
  writer: RecordWriter,
  tasks: Task[],
  hidden: boolean,
): Promise<void> {
  for (const task of tasks) await updateTask(writer, task, { hidden });
}

export async function rescheduleTask(
  writer: RecordWriter,
  task: Task,
  dayOffset: number,
): Promise<void> {
  const move = await writer.getRecord('move', task.moveId);
  const scheduledAt = getNextUpdatedAt(move.taskSchedules[task.id]?.scheduledAt, writer.now);
  await updateTask(writer, task, { dayOffset, scheduledAt });
}

/** Writes the move alone, so that it cannot supersede a task edit made on another device. */
export async function saveOverdueTaskSchedules(
  writer: RecordWriter,
  moveId: string,
  overdueTasks: Task[],
  daysLeft: number,
): Promise<void> {
  const move = await writer.getRecord('move', moveId);
  const latestScheduledAt = max(overdueTasks.flatMap((task) => task.scheduledAt ?? []));
  const scheduledAt = getNextUpdatedAt(latestScheduledAt, writer.now);
  const schedules = rescheduleOverdueTasks(overdueTasks, daysLeft, scheduledAt);
  await writer.updateRecord('move', moveId, {
    taskSchedules: { ...move.taskSchedules, ...schedules },
  });
}

export async function createCustomTask(
  writer: RecordWriter,
  id: string,
  fields: Pick<TaskRecord, 'moveId' | 'list' | 'title' | 'notes' | 'dayOffset'>,
): Promise<void> {
  await writer.createRecord('task', id, {
    ...UNEDITED_TASK_STATE,
    ...fields,
    templateKey: null,
    roomId: null,
    scheduledAt: writer.now.toISOString(),
  });
}
