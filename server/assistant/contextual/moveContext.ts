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
}

function isTemplateOpen(template: TaskTemplate, request: AssistantRequest): boolean {
  if (request.openTaskKeys) return request.openTaskKeys.includes(template.key);
  const defaultMove = { ...DEFAULT_HOUSEHOLD, moveType: request.type };
  return request.percentDone < 100 && isTemplateApplicable(template, defaultMove);
}

export function createMoveContext(request: AssistantRequest): MoveContext {
  const tasks = TASK_TEMPLATES.filter(
    ({ list, moveTypes }) => list === 'moving' && moveTypes.includes(request.type),
  ).map((template) => ({
    key: template.key,
    title: getTemplateTitle(template),
    dueDate: addDays(request.date, getTemplateDayOffset(template)),
    isCritical: template.isCritical ?? false,
    isOpen: isTemplateOpen(template, request),
  }));
  return {
    today: request.clientDate ?? getLocalDate(new Date()),
    movingDate: request.date,
    percentDone: request.percentDone,
    tasks: sortBy(tasks, 'dueDate'),
  };
}
