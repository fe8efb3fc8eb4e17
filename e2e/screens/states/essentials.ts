import { generateEssentials } from '@boxturtle/domain';
import { buildMetadata, buildMove, getDateFromToday } from '../../../dev/samples/recordBuilders';
import { buildSampleMove } from '../../../dev/samples/sampleMove';
import { openTab, pressButton } from '../../support/interactions';

const LONGEST_NAME =
  'Grandma’s handwritten recipe cards and the little blue tin they have always been';

function buildDefaultRecords(itemCount, overrides) {
  return generateEssentials(buildMove(), [])
    .slice(0, itemCount)
    .map((item) => ({ ...buildMetadata('essential'), ...item, ...overrides }));
}

function openEssentials(page) {
  return openTab(page, 'Essentials');
}

export default [
  {
    name: 'list',
    records: { ...buildSampleMove(), essentialItem: buildDefaultRecords(4, { packed: true }) },
    navigate: openEssentials,
  },
  {
    name: 'due-long-name',
    records: {
      move: [buildMove({ movingDate: getDateFromToday(1) })],
      essentialItem: buildDefaultRecords(1, { name: LONGEST_NAME }),
    },
    navigate: openEssentials,
  },
  {
    name: 'empty',
    records: {
      move: [buildMove()],
      essentialItem: buildDefaultRecords(Infinity, { deleted: true }),
    },
    navigate: openEssentials,
  },
  {
    name: 'edit',
    navigate: async (page) => {
      await openEssentials(page);
      await pressButton(page, 'Edit Keys to both homes');
    },
  },
  {
    name: 'form-error',
    navigate: async (page) => {
      await openEssentials(page);
      await pressButton(page, 'Add item');
      await pressButton(page, 'Save item');
    },
  },
];
