import { array, boolean, object, string, type ObjectSchema } from 'yup';
import { BOX_STATUSES, type BoxStatus } from '../moveDay/boxStatus';
import { createTextSchema, MAX_NOTES_LENGTH } from '../text';
import type { Box } from './box';
import { appendItems } from './boxItems';
import { formatDuplicateNumberMessage, MAX_BOX_NUMBER, parseBoxNumber } from './boxNumbers';

export type BoxFields = Pick<Box, 'number' | 'roomId' | 'items' | 'fragile' | 'notes'>;

export interface BoxFormValues extends Omit<BoxFields, 'number'> {
  numberText: string;
  /** The text of the item input that is not yet in `items`. */
  itemText: string;
  status: BoxStatus;
}

function getNumberError(numberText: string, unavailableNumbers: number[]): string | undefined {
  if (numberText.trim() === '') return 'Give the box a number';
  const boxNumber = parseBoxNumber(numberText);
  if (boxNumber === undefined || boxNumber < 1 || boxNumber > MAX_BOX_NUMBER) {
    return `Use a whole number from 1 to ${MAX_BOX_NUMBER.toLocaleString('en-US')}`;
  }
  return unavailableNumbers.includes(boxNumber)
    ? formatDuplicateNumberMessage(boxNumber)
    : undefined;
}

export function createBoxSchema(unavailableNumbers: number[]): ObjectSchema<BoxFormValues> {
  return object({
    numberText: string()
      .defined()
      .test('boxNumber', (numberText, context) => {
        const message = getNumberError(numberText, unavailableNumbers);
        return message === undefined || context.createError({ message });
      }),
    roomId: string().required('Choose the room this box goes to'),
    items: array(string().defined()).defined(),
    itemText: string()
      .defined()
      .test('itemLimits', (itemText, context) => {
        const message = appendItems(context.parent.items, itemText).error;
        return message === undefined || context.createError({ message });
      }),
    fragile: boolean().defined(),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    status: string().oneOf(BOX_STATUSES).defined(),
  });
}

/** Requires `values` that passed `createBoxSchema`. The entries of `itemText` become items. */
export function convertToBoxFields(values: BoxFormValues): BoxFields {
  const { numberText, roomId, items, itemText, fragile, notes } = values;
  const number = parseBoxNumber(numberText);
  if (number === undefined) {
    throw new RangeError(`numberText must be a box number, received "${numberText}"`);
  }
  return { number, roomId, items: appendItems(items, itemText).items, fragile, notes };
}
