import isPlainObject from 'lodash/isPlainObject';
import { ValidationError, type Schema } from 'yup';
import { ApiError } from './apiError';

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return isPlainObject(value);
}

function getValidationMessage(error: unknown): string {
  // A yup transform such as `trim` throws a TypeError when its field holds an object or an array.
  if (!ValidationError.isError(error)) return 'request body has a field of the wrong type';
  return error.type === 'typeError' ? `${error.path} has the wrong type` : error.message;
}

/** Returns `body` cast by `schema`, or throws `invalid_request` with the first violation. */
export function parseBody<Body>(schema: Schema<Body>, body: unknown): Body {
  if (!isJsonObject(body)) {
    throw new ApiError('invalid_request', 'request body must be a JSON object');
  }
  try {
    return schema.validateSync(body, { stripUnknown: true });
  } catch (error) {
    throw new ApiError('invalid_request', getValidationMessage(error));
  }
}
