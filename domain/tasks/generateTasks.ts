import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { addDays } from '../dates';
import type { Move, Room } from '../moves';
import { getTemplateDayOffset, TASK_TEMPLATES, type TaskTemplate } from '../templates';
import { isCustomTask, UNEDITED_TASK_STATE, type Task, type TaskRecord } from './task';
import { listTemplateInstances } from './templateInstances';
import { getWeekOffset } from './weeks';

type TaskSource = Omit<TaskRecord, 'updatedAt' | 'deleted'> & Pick<Task, 'isApplicable'>;

const TEMPLATES_BY_KEY = new Map<string | null, TaskTemplate>(
  TASK_TEMPLATES.map((template) => [template.key, template]),
);

/** Returns the later of the task's own schedule and the move's; null when it has neither. */
function getScheduledDayOffset(source: TaskSource, move: Move): number | null {
  const moveSchedule = move.taskSchedules[source.id];
  const isMoveScheduleLater = moveSchedule && moveSchedule.scheduledAt > (source.scheduledAt ?? '');
  return isMoveScheduleLater ? moveSchedule.dayOffset : source.dayOffset;
}

function listTaskSources(move: Move, rooms: Room[], records: TaskRecord[]): TaskSource[] {
  const recordsById = keyBy(records, (record) => record.id);
  const recordsByRoomId = new Map(records.map((record) => [record.roomId, record]));
  const templateSources = listTemplateInstances(move, rooms).map(
    ({ id, title, template, roomId }): TaskSource => {
      // A change of roomType changes the packing task's id; the room's stored row still applies.
      const record = recordsById[id] ?? (roomId === null ? undefined : recordsByRoomId.get(roomId));
      const defaults = { ...UNEDITED_TASK_STATE, id, moveId: move.id, roomId, isApplicable: true };
      return { ...defaults, ...record, title, templateKey: template.key, list: template.list };
    },
  );
  const generatedIds = new Set(templateSources.map((source) => source.id));
  const customOrDoneRecords = records
    .filter((record) => !generatedIds.has(record.id) && (isCustomTask(record) || record.done))
    .map((record) => ({ ...record, isApplicable: isCustomTask(record) }));
  return [...templateSources, ...customOrDoneRecords];
}

/**
 * Returns the tasks of both lists in due order. `rooms` and `records` are the move's, without
 * deleted ones. A template task that no longer applies is left out unless it is done.
 */
export function generateTasks(move: Move, rooms: Room[], records: TaskRecord[]): Task[] {
  const getDueDate = memoize((dayOffset: number) => addDays(move.movingDate, dayOffset));
  const tasks = listTaskSources(move, rooms, records).map((source): Task => {
    const template = TEMPLATES_BY_KEY.get(source.templateKey) ?? null;
    const dayOffset =
      getScheduledDayOffset(source, move) ?? (template ? getTemplateDayOffset(template) : 0);
    return {
      ...source,
      template,
      isCustom: isCustomTask(source),
      why: template?.why ?? '',
      tips: template?.tips ?? [],
      dayOffset,
      weekOffset: getWeekOffset(-dayOffset),
      dueDate: getDueDate(dayOffset),
    };
  });
  return sortBy(tasks, (task) => task.dayOffset);
}
