import isEqual from 'lodash/isEqual';

/** A form saves only these, so that it does not overwrite fields that sync changed meanwhile. */
export function getChangedFields<Fields extends object>(
  initialFields: NoInfer<Fields>,
  editedFields: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in editedFields) {
    if (!isEqual(initialFields[key], editedFields[key])) changedFields[key] = editedFields[key];
  }
  return changedFields;
}
