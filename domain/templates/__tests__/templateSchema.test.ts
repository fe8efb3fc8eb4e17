import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { array } from 'yup';
import { isPremiumMoveType } from '../../premium';
import { TASK_TEMPLATES } from '../taskTemplates';
import { taskTemplateSchema } from './support/taskTemplateSchema';

const DATA_DIRECTORY = path.join(__dirname, '../data');
const FILE_NAMES = readdirSync(DATA_DIRECTORY);

function readTemplates(fileName) {
  return JSON.parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8'));
}

describe('template data', () => {
  it.each(FILE_NAMES)('%s satisfies taskTemplateSchema', (fileName) => {
    const templates = readTemplates(fileName);

    expect(() => array(taskTemplateSchema).strict().validateSync(templates)).not.toThrow();
  });

  it('exports every data file in TASK_TEMPLATES', () => {
    const templates = FILE_NAMES.flatMap(readTemplates);

    expect(sortBy(TASK_TEMPLATES, 'key')).toEqual(sortBy(templates, 'key'));
  });

  it.each(['key', 'why', 'tips'])('has no duplicate value in %s', (fieldName) => {
    const values = TASK_TEMPLATES.flatMap((template) => template[fieldName]);

    expect(values).toEqual(uniq(values));
  });

  it('sets premium only for the newHome list and for templates without a free move type', () => {
    const invalidTemplates = TASK_TEMPLATES.filter(
      ({ premium, list, moveTypes }) =>
        premium !== (list === 'newHome' || moveTypes.every(isPremiumMoveType)),
    );

    expect(invalidTemplates).toEqual([]);
  });
});

describe('taskTemplateSchema', () => {
  const validTemplate = TASK_TEMPLATES.find(({ key }) => key === 'schedule-internet');

  it.each([
    [{ critical: true }, 'critical'],
    [{ conditions: { hasCar: true } }, 'hasCar'],
    [{ weekOffset: '4' }, 'weekOffset'],
    [{ dayInWeek: 7 }, 'dayInWeek'],
    [{ weekOffset: 0, dayInWeek: 1 }, 'dayInWeek'],
    [{ weekOffset: -1, dayInWeek: 61 }, 'dayInWeek'],
    [{ title: 'A'.repeat(53) }, 'title'],
    [{ title: "Check the mover's license" }, 'typographic quotes'],
    [{ roomType: 'kitchen' }, 'title'],
    [{ tips: ['Ask for a self-install kit.'] }, 'tips'],
    [{ list: 'newHome' }, 'setupGroup'],
    [{ setupGroup: 'safety' }, 'setupGroup'],
  ])('rejects %j', (overrides, expectedMessage) => {
    const template = { ...validTemplate, ...overrides };

    expect(() => taskTemplateSchema.validateSync(template)).toThrow(expectedMessage);
  });
});
