import { array, boolean, number, object, string } from 'yup';
import { COST_CATEGORIES } from '../../../costs';
import { MOVE_TYPES, ROOM_TYPES, TENURES } from '../../../moves';
import {
  AFTER_MOVE_WEEK_OFFSET,
  FIRST_WEEK_OFFSET,
  MOVE_DAY_WEEK_OFFSET,
  SETUP_GROUP_LABELS,
  TASK_CATEGORY_LABELS,
  TASK_LISTS,
} from '../../taskTemplate';

const textSchema = string()
  .required()
  .trim()
  .matches(/^[^'"]*$/, '${path} must use typographic quotes, received: ${value}');

const sentenceSchema = textSchema.matches(
  /[.?]”?$/,
  '${path} must end with terminal punctuation, received: ${value}',
);

function getDayInWeekRange(weekOffset) {
  if (weekOffset === AFTER_MOVE_WEEK_OFFSET) return { min: 1, max: 60 };
  if (weekOffset === MOVE_DAY_WEEK_OFFSET) return { min: 0, max: 0 };
  return { min: 0, max: 6 };
}

export const taskTemplateSchema = object({
  key: string()
    .required()
    .matches(/^[a-z]+(-[a-z]+)*$/),
  title: textSchema
    .max(52)
    .when('roomType', ([roomType], schema) => schema.matches(roomType ? /\{room\}/ : /^[^{}]*$/)),
  why: sentenceSchema.max(200),
  tips: array(sentenceSchema.max(200)).required().min(2).max(4),
  weekOffset: number().required().integer().min(AFTER_MOVE_WEEK_OFFSET).max(FIRST_WEEK_OFFSET),
  dayInWeek: number()
    .required()
    .integer()
    .when('weekOffset', ([weekOffset], schema) => {
      const { min, max } = getDayInWeekRange(weekOffset);
      return schema.min(min).max(max);
    }),
  moveTypes: array(string().required().oneOf(MOVE_TYPES)).required().min(1),
  list: string().required().oneOf(TASK_LISTS),
  premium: boolean().required(),
  category: string().required().oneOf(Object.keys(TASK_CATEGORY_LABELS)),
  conditions: object({
    hasKids: boolean(),
    hasPets: boolean(),
    hasVehicle: boolean(),
    hiresMovers: boolean(),
    originTenure: string().oneOf(TENURES),
    destinationTenure: string().oneOf(TENURES),
  }).exact(),
  roomType: string().oneOf(ROOM_TYPES),
  isCritical: boolean().isTrue(),
  hasLongLeadTime: boolean().isTrue(),
  link: string().oneOf(['boxes', 'essentials', 'costs']),
  cost: object({
    title: textSchema.max(40),
    category: string().required().oneOf(COST_CATEGORIES),
    refundable: boolean().required(),
  }).exact(),
  setupGroup: string().when('list', ([list], schema) =>
    list === 'newHome'
      ? schema.required().oneOf(Object.keys(SETUP_GROUP_LABELS))
      : schema.oneOf([undefined], '${path} requires list "newHome"'),
  ),
})
  .exact()
  .strict();
