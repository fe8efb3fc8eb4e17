import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import { dropNextRequest, dropNextResponse, runDuringNextRequest } from './support/faults';
import { BOX } from './support/records';
import { setUpDevices, syncInOrder } from './support/setUpDevices';

const DAY_MS = 86_400_000;

const { createSyncedPair, addDevice } = setUpDevices();

/** Each action appends the record versions that it writes to `versions`. */
const ACTIONS = {
  async edit(device, { boxId, notes }, versions) {
    const upsertBox = (writer) => writer.upsertRecord('box', boxId, BOX, { notes });
    versions.push(await device.runWrite(upsertBox));
  },
  async delete(device, step, versions) {
    await ACTIONS.edit(device, step, versions);
    await device.runWrite(async (writer) => {
      await writer.deleteRecord('box', step.boxId);
      versions.push(await writer.getRecord('box', step.boxId));
    });
  },
  sync: (device) => device.syncAll(),
  restart: (device) => device.restartApp(),
  editDuringSync(device, step, versions) {
    runDuringNextRequest(device, 'syncChanges', () => ACTIONS.edit(device, step, versions));
    return device.syncAll();
  },
  dropRequest(device) {
    dropNextRequest(device);
    return device.syncAll();
  },
  dropResponse(device) {
    dropNextResponse(device);
    return device.syncAll();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', ...Object.keys(ACTIONS)),
  deviceIndex: fc.nat(2),
  clockOffsetMs: fc.constantFrom(0, DAY_MS, -DAY_MS, 60_000),
  boxId: fc.constantFrom('box-1', 'box-2', 'box-3', 'box-4'),
  notes: fc.stringMatching(/^[a-z]{4}$/),
});

function selectNewestVersions(versions) {
  return mapValues(groupBy(versions, 'id'), (recordVersions) =>
    sortBy(recordVersions, 'updatedAt', 'deleted', 'notes').at(-1),
  );
}

it('converges three devices on the newest version of each record', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const pair = await createSyncedPair();
    const devices = [...pair, await addDevice(pair[0])];
    const versions = [];

    for (const step of steps) {
      const device = devices[step.deviceIndex];
      device.clockOffsetMs = step.clockOffsetMs;
      await ACTIONS[step.action](device, step, versions);
    }
    await syncInOrder(...devices, ...devices);

    for (const device of devices) {
      const boxes = await device.readRecords('box', { includeDeleted: true });
      expect(keyBy(boxes, 'id')).toEqual(selectNewestVersions(versions));
      expect(await device.readBacklog()).toMatchObject({ pendingChangeCount: 0 });
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 15 });
});
