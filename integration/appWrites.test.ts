import { randomUUID } from 'node:crypto';
import {
  appendItems,
  createCostFormValues,
  generateEssentials,
  generateTasks,
  MAX_ITEM_COUNT,
  MAX_ITEM_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUESTION_LENGTH,
  MOVE_TYPES,
  parseCostForm,
  RECORD_TYPES,
  resolveMoveOptions,
  searchCurrencyCodes,
} from '@boxturtle/domain';
import keyBy from 'lodash/keyBy';
import times from 'lodash/times';
import { getDateFromToday } from '../dev/samples/recordBuilders';
import { saveBox } from '../mobile/repositories/boxWrites';
import { saveAnswer, saveQuestion } from '../mobile/repositories/chatWrites';
import { markCostPaid, markCostRefunded } from '../mobile/repositories/costWrites';
import { deleteEssentialItem } from '../mobile/repositories/essentialWrites';
import { createMove } from '../mobile/repositories/moveWrites';
import { listRecords } from '../mobile/repositories/recordQueries';
import {
  createCustomTask,
  saveOverdueTaskSchedules,
  setTasksDone,
} from '../mobile/repositories/taskWrites';
import { setUpDevices, syncInOrder } from './support/setUpDevices';

const moveId = randomUUID();

const { createSyncedPair } = setUpDevices();

function saveMove(writer, id, edits = {}) {
  const details = { name: '🐢'.repeat(40), movingDate: getDateFromToday(5) };
  return createMove(writer, id, { ...details, ...resolveMoveOptions(edits, null) }, randomUUID);
}

async function readTasks(writer) {
  return generateTasks(
    await writer.getRecord('move', moveId),
    await listRecords(writer.database, 'room'),
    await listRecords(writer.database, 'task'),
  );
}

/** Returns a new box with the most and the longest items that the form accepts. */
function buildFullBoxEdit(character) {
  const itemText = `${character.repeat(MAX_ITEM_LENGTH)}\n`.repeat(MAX_ITEM_COUNT);
  const { items } = appendItems([], itemText);
  const notes = character.repeat(MAX_NOTES_LENGTH);
  return {
    id: 'box-1',
    moveId,
    fields: { number: 99_999, roomId: randomUUID(), items, notes, fragile: true },
    status: 'loaded',
    photos: [{ id: 'photo-1', width: 1280, height: 960, bytes: 150_000 }],
  };
}

async function readAllRecords(device) {
  const readType = async (recordType) =>
    keyBy(await device.readRecords(recordType, { includeDeleted: true }), 'id');
  return Promise.all(RECORD_TYPES.map(readType));
}

const WRITES = {
  async 'a change to each currency'(writer) {
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    for (const currency of new Set(letters.flatMap((letter) => searchCurrencyCodes(letter, [])))) {
      await saveMove(writer, currency, { rooms: [] });
      await writer.updateRecord('move', currency, { currency });
    }
  },
  async 'the completed moving and New Home tasks of each move type'(writer) {
    for (const moveType of MOVE_TYPES) {
      await writer.updateRecord('move', moveId, { moveType, hasKids: true, hasPets: true });
      await setTasksDone(writer, await readTasks(writer), true);
    }
  },
  async 'the schedules of every template task and 500 custom tasks'(writer) {
    const fields = { moveId, list: 'moving', title: '🐢'.repeat(80), notes: '', dayOffset: -9 };
    for (const id of times(500, () => randomUUID())) await createCustomTask(writer, id, fields);
    await saveOverdueTaskSchedules(writer, moveId, await readTasks(writer), 5);
  },
  'a full box of control characters': (writer) => saveBox(writer, buildFullBoxEdit('\u0001')),
  'a full box of decomposed Hangul': (writer) =>
    saveBox(writer, buildFullBoxEdit('짐'.normalize('NFD'))),
  async 'a box that merges two full lists of emoji'(writer) {
    const edit = buildFullBoxEdit('🐢');
    const initialBox = { ...edit, ...edit.fields, items: [] };
    await saveBox(writer, edit);
    await saveBox(writer, { ...buildFullBoxEdit('📦'), initialBox });
  },
  async 'the largest refunded cost'(writer) {
    const values = { ...createCostFormValues(getDateFromToday(0)), estimated: '999999999,99' };
    await writer.createRecord('cost', 'cost-1', { ...parseCostForm(values, ','), moveId });
    await markCostPaid(writer, 'cost-1');
    await markCostRefunded(writer, 'cost-1', 1999);
  },
  async 'each deleted default essential'(writer) {
    const items = generateEssentials(await writer.getRecord('move', moveId), []);
    for (const item of items) await deleteEssentialItem(writer, item);
  },
  async 'the longest question and its answer'(writer) {
    const question = { id: randomUUID(), moveId, text: '🐢'.repeat(MAX_QUESTION_LENGTH) };
    await saveQuestion(writer, question);
    await saveAnswer(writer, question.id, 'Start with the room you use least.');
  },
};

it.each(Object.entries(WRITES))('copies %s to another device', async (_title, writeRecords) => {
  const [deviceA, deviceB] = await createSyncedPair();
  await deviceA.runWrite((writer) => saveMove(writer, moveId));
  await deviceA.runWrite(writeRecords);

  await syncInOrder(deviceA, deviceB);

  expect((await deviceA.readBacklog()).rejectedRecords.map(({ id }) => id)).toEqual([]);
  expect(await readAllRecords(deviceB)).toEqual(await readAllRecords(deviceA));
});
