import isMatch from 'lodash/isMatch';
import type { CostSuggestion } from '../costs';
import { resolveHousehold, type Household, type MoveType, type RoomType } from '../moves';

export const TASK_LISTS = ['moving', 'newHome'] as const;
export type TaskList = (typeof TASK_LISTS)[number];

export const TASK_CATEGORY_LABELS = {
  planning: 'Planning',
  money: 'Money',
  movers: 'Movers',
  housing: 'Home',
  decluttering: 'Decluttering',
  packing: 'Packing',
  address: 'Address',
  paperwork: 'Paperwork',
  utilities: 'Utilities',
  health: 'Health',
  family: 'People',
  pets: 'Pets',
  school: 'School',
  travel: 'Travel',
  cleaning: 'Clean and fix',
  safety: 'Safety',
  settling: 'Settling in',
} as const;
export type TaskCategory = keyof typeof TASK_CATEGORY_LABELS;

/** The sections of New Home Setup, in display order. */
export const SETUP_GROUP_LABELS = {
  security: 'Locks and security',
  safety: 'Alarms and safety',
  systems: 'Water, power and heat',
  appliances: 'Appliances and cleaning',
  comfort: 'Make it yours',
  neighborhood: 'Your neighborhood',
} as const;
export type SetupGroup = keyof typeof SETUP_GROUP_LABELS;

export type TaskLink = 'boxes' | 'essentials' | 'costs';

export const FIRST_WEEK_OFFSET = 8;
export const MOVE_DAY_WEEK_OFFSET = 0;
export const AFTER_MOVE_WEEK_OFFSET = -1;

export interface TaskTemplate {
  /** Permanent: stored task ids contain it. */
  key: string;
  /** In a template with `roomType`, `{room}` stands for the room's name. */
  title: string;
  why: string;
  tips: string[];
  weekOffset: number;
  dayInWeek: number;
  moveTypes: MoveType[];
  list: TaskList;
  /** True when no free move type has the template, and for all of New Home Setup. */
  premium: boolean;
  category: TaskCategory;
  /** Every listed option must equal the move's resolved household option. */
  conditions?: Partial<Household>;
  /** Generates one task for each origin room of this type. */
  roomType?: RoomType;
  isCritical?: boolean;
  /** The task can need more than eight weeks of lead time. */
  hasLongLeadTime?: boolean;
  link?: TaskLink;
  /** Prefills the cost form. */
  cost?: CostSuggestion;
  /** Set when `list` is `newHome`. */
  setupGroup?: SetupGroup;
}

/** Returns the due date as a day count from the moving date, negative before it. */
export function getTemplateDayOffset({ weekOffset, dayInWeek }: TaskTemplate): number {
  return weekOffset === AFTER_MOVE_WEEK_OFFSET ? dayInWeek : dayInWeek - weekOffset * 7;
}

export function isTemplateApplicable(
  template: TaskTemplate,
  move: Household & { moveType: MoveType },
): boolean {
  return (
    template.moveTypes.includes(move.moveType) &&
    isMatch(resolveHousehold(move), template.conditions ?? {})
  );
}
