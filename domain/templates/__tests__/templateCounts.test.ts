import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import { getPresetRooms, MOVE_TYPES, ROOM_TYPES } from '../../moves';
import { getTemplateDayOffset, SETUP_GROUP_LABELS } from '../taskTemplate';
import { TASK_TEMPLATES } from '../taskTemplates';
import { MOVE_CONFIGURATIONS, selectTemplates } from './support/selectTemplates';

function selectRoomTemplates(roomType) {
  return TASK_TEMPLATES.filter((template) => template.roomType === roomType);
}

describe('TASK_TEMPLATES', () => {
  it('has at least 220 moving templates', () => {
    expect(countBy(TASK_TEMPLATES, 'list').moving).toBeGreaterThanOrEqual(220);
  });

  it.each(ROOM_TYPES)('has one template for roomType %s, in every move type', (roomType) => {
    expect(selectRoomTemplates(roomType)).toMatchObject([{ moveTypes: MOVE_TYPES }]);
  });
});

describe.each(MOVE_CONFIGURATIONS)('task counts for %j', (configuration) => {
  const isCollege = configuration.moveType === 'college';
  const templatesWithoutRooms = selectTemplates(configuration);
  const templates = [
    ...templatesWithoutRooms,
    ...getPresetRooms(configuration.moveType).flatMap(({ roomType }) =>
      selectRoomTemplates(roomType),
    ),
  ];

  it('reaches the minimum task count without rooms', () => {
    expect(templatesWithoutRooms.length).toBeGreaterThanOrEqual(isCollege ? 50 : 100);
  });

  it('stays within the maximum task count with the preset rooms', () => {
    expect(templates.length).toBeLessThanOrEqual(isCollege ? 70 : 130);
  });

  it('has at most 16 tasks per weekOffset', () => {
    const taskCounts = Object.values(countBy(templates, 'weekOffset'));

    expect(Math.max(...taskCounts)).toBeLessThanOrEqual(16);
  });

  it('has at most 5 tasks per day, excluding the moving date', () => {
    const dayOffsets = templates.map(getTemplateDayOffset).filter((dayOffset) => dayOffset !== 0);

    expect(Math.max(...Object.values(countBy(dayOffsets)))).toBeLessThanOrEqual(5);
  });

  it('has at least 18 tasks that no other move type has', () => {
    const exclusiveTemplates = templates.filter(({ moveTypes }) => moveTypes.length === 1);

    expect(exclusiveTemplates.length).toBeGreaterThanOrEqual(18);
  });

  it('has 10 to 18 critical tasks', () => {
    const criticalCount = templates.filter(({ isCritical }) => isCritical).length;

    expect(criticalCount).toBeGreaterThanOrEqual(10);
    expect(criticalCount).toBeLessThanOrEqual(18);
  });

  describe('newHome list with hasKids, hasPets and hasVehicle false', () => {
    const setupTemplates = selectTemplates(
      { ...configuration, hasKids: false, hasPets: false, hasVehicle: false },
      'newHome',
    );

    it('reaches the minimum task count', () => {
      expect(setupTemplates.length).toBeGreaterThanOrEqual(isCollege ? 15 : 30);
    });

    it('has a task in every setupGroup', () => {
      const setupGroups = uniq(setupTemplates.map(({ setupGroup }) => setupGroup));

      expect(setupGroups.sort()).toEqual(Object.keys(SETUP_GROUP_LABELS).sort());
    });
  });
});
