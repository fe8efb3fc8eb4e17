import { buildMetadata, buildMove } from '../../../dev/samples/recordBuilders';
import { generateEssentials } from '../generateEssentials';

function buildCustomRecord(overrides) {
  const fields = { defaultKey: null, category: 'tools', name: 'Step stool', packed: false };
  return { ...buildMetadata('essential'), ...fields, ...overrides };
}

function findDefaultItem(items, defaultKey) {
  return items.find((item) => item.defaultKey === defaultKey);
}

function buildDefaultRecord(defaultKey, overrides) {
  const item = findDefaultItem(generateEssentials(buildMove(), []), defaultKey);
  return buildCustomRecord({ ...item, ...overrides });
}

it('derives the id of a default item from the move id and its key', () => {
  const items = generateEssentials(buildMove({ id: 'move-9' }), []);

  expect(findDefaultItem(items, 'pillows')).toEqual({
    id: 'move-9:pillows',
    moveId: 'move-9',
    defaultKey: 'pillows',
    category: 'sleep',
    name: 'Pillows',
    packed: false,
  });
});

it('applies a stored edit without changing the index of the item', () => {
  const records = [buildDefaultRecord('keys', { name: 'Spare keys', packed: true })];

  const items = generateEssentials(buildMove(), records);

  expect(items[1]).toMatchObject({ defaultKey: 'keys', name: 'Spare keys', packed: true });
});

it('omits a deleted default item', () => {
  const items = generateEssentials(buildMove(), [buildDefaultRecord('keys', { deleted: true })]);

  expect(findDefaultItem(items, 'keys')).toBeUndefined();
});

it('lists a custom item after the default items', () => {
  expect(generateEssentials(buildMove(), [buildCustomRecord()]).at(-1).name).toBe('Step stool');
});

it.each([{ deleted: true }, { moveId: 'move-2' }])('omits a custom item with %j', (overrides) => {
  const items = generateEssentials(buildMove(), [buildCustomRecord(overrides)]);

  expect(items.map((item) => item.name)).not.toContain('Step stool');
});

it.each([
  ['kids', { hasKids: false }],
  ['pets', { hasPets: false }],
])('omits the %s defaults for a household with %j', (category, household) => {
  const items = generateEssentials(buildMove(household), []);

  expect(items.map((item) => item.category)).not.toContain(category);
});

it.each([
  ['a packed default', buildDefaultRecord('pet-bowls', { packed: true }), ['Food and water bowls']],
  ['a renamed default', buildDefaultRecord('pet-bowls', { name: 'Bowl' }), ['Bowl']],
  ['a custom item', buildCustomRecord({ category: 'pets', name: 'Treats' }), ['Treats']],
  ['no default that was packed and unpacked', buildDefaultRecord('pet-bowls'), []],
])('keeps %s for a household without pets', (_, record, expectedNames) => {
  const items = generateEssentials(buildMove({ hasPets: false }), [record]);

  const petItems = items.filter((item) => item.category === 'pets');
  expect(petItems.map((item) => item.name)).toEqual(expectedNames);
});
