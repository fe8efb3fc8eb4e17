import { object, string, type ObjectSchema } from 'yup';
import { parseBoxNumber } from '../boxes/boxNumbers';

/** Returns several boxes when two devices have assigned the same number. */
export function findBoxesByTypedNumber<NumberedBox extends { number: number }>(
  boxes: NumberedBox[],
  numberText: string,
): NumberedBox[] {
  const number = parseBoxNumber(numberText);
  return boxes.filter((box) => box.number === number);
}

function getTypedNumberError(boxes: { number: number }[], numberText: string): string | undefined {
  const number = parseBoxNumber(numberText);
  if (number === undefined) return 'Type the number on the box, like 7';
  const matchCount = findBoxesByTypedNumber(boxes, numberText).length;
  if (matchCount === 0) return `There’s no Box ${number} in this move`;
  return matchCount > 1 ? `${matchCount} boxes have this number. Pick one below.` : undefined;
}

/** Accepts a `numberText` that identifies exactly one of `boxes`. */
export function createTypedBoxNumberSchema(
  boxes: { number: number }[],
): ObjectSchema<{ numberText: string }> {
  return object({
    numberText: string()
      .defined()
      .test('identifiesBox', (numberText, context) => {
        const message = getTypedNumberError(boxes, numberText);
        return message === undefined || context.createError({ message });
      }),
  });
}
