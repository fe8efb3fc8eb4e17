export const MAX_RECORD_ID_LENGTH = 200;
export const RECORD_ID_MESSAGE = `id must be 1 to ${MAX_RECORD_ID_LENGTH} printable characters`;

/** Excludes control characters and lone surrogates, which a `text` column cannot always store. */
const RECORD_ID_PATTERN = new RegExp(`^[^\\p{Cc}\\p{Cs}]{1,${MAX_RECORD_ID_LENGTH}}$`, 'u');

export function isRecordId(value: unknown): value is string {
  return typeof value === 'string' && RECORD_ID_PATTERN.test(value);
}
