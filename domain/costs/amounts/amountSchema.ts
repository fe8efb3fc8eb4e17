import { string, type StringSchema } from 'yup';
import { isBlankAmount, parseAmount, type DecimalSeparator } from './parseAmount';

/** Returns an inline message when `cents` is not acceptable. */
export type AmountValidator = (cents: number) => string | undefined;

/** Text that `parseAmount` and `validateCents` accept. */
export function createAmountSchema(
  decimalSeparator: DecimalSeparator,
  validateCents?: AmountValidator,
): StringSchema<string> {
  return string()
    .defined()
    .test('amount', (text, context) => {
      const result = parseAmount(text, decimalSeparator);
      const message = 'error' in result ? result.error : validateCents?.(result.cents);
      // The message can quote the input, and yup interpolates `${name}` in a string message.
      return message === undefined || context.createError({ message: () => message });
    });
}

/** Like `createAmountSchema`, but blank text is valid too. */
export function createOptionalAmountSchema(
  decimalSeparator: DecimalSeparator,
  validateCents?: AmountValidator,
): StringSchema<string> {
  return string()
    .defined()
    .when('.', ([text], schema) =>
      isBlankAmount(text)
        ? schema
        : schema.concat(createAmountSchema(decimalSeparator, validateCents)),
    );
}
