import {
  addDays,
  DEFAULT_HOUSEHOLD,
  getLocalDate,
  getTemplateDayOffset,
  isTemplateApplicable,
  TASK_TEMPLATES,
  type AssistantRequest,
  type CalendarDate,
  type TaskTemplate,
} from '@boxturtle/domain';
import sortBy from 'lodash/sortBy';
import { getTemplateTitle } from '../knowledge/searchableEntries';

export interface ScheduledTask {
  key: string;
  title: string;
  dueDate: CalendarDate;
  isCritical: boolean;
  /** False when the task is done, hidden or excluded by the household options. */
  isOpen: boolean;
}

export interface MoveContext {
  today: CalendarDate;
  movingDate: CalendarDate;
  percentDone: number;
  /** The moving-list tasks of the move type, by due date. */
  tasks: ScheduledTask[];
  overdueTasks: ScheduledTask[];
}

function isTemplateOpen(template: TaskTemplate, request: AssistantRequest): boolean {
  if (request.openTaskKeys) return request.openTaskKeys.includes(template.key);
  const defaultMove = { ...DEFAULT_HOUSEHOLD, moveType: request.type };
  return request.percentDone < 100 && isTemplateApplicable(template, defaultMove);
}

/** Without `openTaskKeys`, the earliest `percentDone` percent of `tasks` are assumed to be done. */
function findOverdueTasks(
  tasks: ScheduledTask[],
  request: AssistantRequest,
  today: CalendarDate,
): ScheduledTask[] {
  const openTasks = tasks.filter((task) => task.isOpen);
  const doneCount = request.openTaskKeys
    ? 0
    : Math.ceil((openTasks.length * request.percentDone) / 100);
  return openTasks.slice(doneCount).filter((task) => task.dueDate < today);
}

export function getClientDate(request: AssistantRequest): CalendarDate {
  return request.clientDate ?? getLocalDate(new Date());
}

export function createMoveContext(request: AssistantRequest): MoveContext {
  const tasks = TASK_TEMPLATES.filter(
    ({ list, moveTypes }) => list === 'moving' && moveTypes.includes(request.type),
  ).map((template) => ({
    key: template.key,
    title: getTemplateTitle(template),
    dueDate:
      request.taskDueDates?.[template.key] ?? addDays(request.date, getTemplateDayOffset(template)),
    isCritical: template.isCritical ?? false,
    isOpen: isTemplateOpen(template, request),
  }));
  const today = getClientDate(request);
  const sortedTasks = sortBy(tasks, 'dueDate');
  return {
    today,
    movingDate: request.date,
    percentDone: request.percentDone,
    tasks: sortedTasks,
    overdueTasks: findOverdueTasks(sortedTasks, request, today),
  };
}
