import {
  calculateTaskProgress,
  FIRST_WEEK_OFFSET,
  formatDate,
  getContentDimensions,
  getWeekTitle,
  groupTasksByWeek,
  html,
  isTaskOverdue,
  type Html,
  type Task,
} from '@boxturtle/domain';
import type { PrintDocument } from '../../../services/printing/printing';
import { PRINT_COLORS } from '../../../shared/theme/printPalette';
import {
  buildEntryRows,
  buildReport,
  renderLines,
  type ReportContext,
  type ReportRow,
} from './buildReport';
import { REPORT_METRICS } from './reportStyles';

const CHECKBOX_SIZE = 14;
/** Holds the "Don’t miss" tag and the due date. */
const TRAILING_WIDTH = 136;

function renderCheckbox(isChecked: boolean): Html {
  const { accent, paper, secondaryText } = PRINT_COLORS;
  return html`<svg
    width="${CHECKBOX_SIZE}pt"
    height="${CHECKBOX_SIZE}pt"
    viewBox="0 0 14 14"
    aria-label="${isChecked ? 'Done' : 'To do'}"
  >
    <rect
      x="1.5"
      y="1"
      width="11"
      height="11"
      rx="3"
      fill="${isChecked ? accent : paper}"
      stroke="${isChecked ? accent : secondaryText}"
    />
    ${isChecked && html`<path d="M4 6.5l2 2.2l4 -4.4" fill="none" stroke="${paper}" stroke-width="1.5" />`}
  </svg>`;
}

function buildTaskRows(task: Task, textWidth: number): ReportRow[] {
  const isCritical = task.template?.isCritical === true && !task.done;
  return buildEntryRows({
    leading: renderCheckbox(task.done),
    leadingWidth: CHECKBOX_SIZE,
    lines: [
      ...renderLines(task.title, textWidth, task.done ? 'secondary' : ''),
      ...renderLines(task.notes, textWidth, 'secondary'),
    ],
    trailing: html`${isCritical && html`<p class="tag">Don’t miss</p>`}
      <p class="due-date secondary">${formatDate(task.dueDate, 'weekdayMonthDay')}</p>`,
    minHeight: CHECKBOX_SIZE,
  });
}

/** `tasks` must be in due order. Hidden tasks are omitted. */
export function buildChecklistDocument(tasks: Task[], context: ReportContext): PrintDocument {
  const { width } = getContentDimensions(context.paperSize);
  const textWidth = width - CHECKBOX_SIZE - TRAILING_WIDTH - 2 * REPORT_METRICS.columnGap;
  const sections = groupTasksByWeek(tasks, FIRST_WEEK_OFFSET).weekGroups.map((group) => {
    const progress = calculateTaskProgress(group.tasks);
    return {
      heading: html`<h2>${getWeekTitle(group.weekOffset)}</h2>`,
      summary: `${progress.doneCount} of ${progress.taskCount} done`,
      rows: group.tasks.flatMap((task) => buildTaskRows(task, textWidth)),
    };
  });
  const { taskCount, doneCount } = calculateTaskProgress(tasks);
  const figures = {
    Tasks: taskCount,
    Done: doneCount,
    'To do': taskCount - doneCount,
    Overdue: tasks.filter((task) => isTaskOverdue(task, context.today)).length,
  };
  return buildReport({ title: 'Moving checklist', figures, sections }, context);
}
