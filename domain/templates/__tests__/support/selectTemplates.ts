import sortBy from 'lodash/sortBy';
import { DEFAULT_HOUSEHOLD, isTenureEditable, MOVE_TYPES, TENURES } from '../../../moves';
import { getTemplateDayOffset, isTemplateApplicable } from '../../taskTemplate';
import { TASK_TEMPLATES } from '../../taskTemplates';

const TENURE_COMBINATIONS = TENURES.flatMap((originTenure) =>
  TENURES.map((destinationTenure) => ({ originTenure, destinationTenure })),
);

/** Every combination of `moveType`, editable tenures and `hiresMovers`. */
export const MOVE_CONFIGURATIONS = MOVE_TYPES.flatMap((moveType) =>
  (isTenureEditable(moveType) ? TENURE_COMBINATIONS : [{}]).flatMap((tenures) =>
    [true, false].map((hiresMovers) => ({ moveType, ...tenures, hiresMovers })),
  ),
);

/** Returns the applicable templates of `list` in display order, excluding room templates. */
export function selectTemplates(configuration, list = 'moving') {
  const move = { ...DEFAULT_HOUSEHOLD, ...configuration };
  const templates = TASK_TEMPLATES.filter(
    (template) =>
      template.list === list && !template.roomType && isTemplateApplicable(template, move),
  );
  return sortBy(templates, getTemplateDayOffset);
}

export function selectTemplateKeys(configuration, list = 'moving') {
  return selectTemplates(configuration, list).map(({ key }) => key);
}
