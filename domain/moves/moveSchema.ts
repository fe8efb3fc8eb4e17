import { object, string, type ObjectSchema } from 'yup';
import { addDays, formatDate, type CalendarDate } from '../dates';
import { createTextSchema } from '../text';
import type { Move } from './move';

const MAX_MOVE_NAME_LENGTH = 40;
const MAX_DAYS_AHEAD = 365;

export type MoveDetails = Pick<Move, 'name' | 'movingDate'>;

/** Both bounds are inclusive. */
export interface MovingDateRange {
  minDate?: CalendarDate;
  maxDate: CalendarDate;
}

/** Has no `minDate`, so that the date can be corrected after the move. */
export function getExistingMoveDateRange(today: CalendarDate): MovingDateRange {
  return { maxDate: addDays(today, MAX_DAYS_AHEAD) };
}

export function getNewMoveDateRange(today: CalendarDate): MovingDateRange {
  return { ...getExistingMoveDateRange(today), minDate: today };
}

export const moveNameSchema = object({
  name: createTextSchema(MAX_MOVE_NAME_LENGTH).required('Give your move a name'),
});

export function createMovingDateSchema({
  minDate,
  maxDate,
}: MovingDateRange): ObjectSchema<Pick<Move, 'movingDate'>> {
  return object({
    movingDate: string()
      .required()
      .test(
        'minDate',
        'That day has passed. Pick today or later.',
        (date) => minDate === undefined || date >= minDate,
      )
      .test(
        'maxDate',
        `That’s too far ahead. Pick ${formatDate(maxDate, 'monthDayYear')} or sooner.`,
        (date) => date <= maxDate,
      ),
  });
}

export function createNewMoveSchema(today: CalendarDate): ObjectSchema<MoveDetails> {
  return moveNameSchema.concat(createMovingDateSchema(getNewMoveDateRange(today)));
}
