import times from 'lodash/times';
import { buildBox, MOVE_ID } from '../../dev/samples/recordBuilders';
import { generateJpeg } from '../../dev/server/simulatedUser';

export const BOX = buildBox({ id: 'box-1', roomId: 'room-1' });

export function buildBoxes(boxCount, fields = {}) {
  return times(boxCount, (index) => ({
    ...BOX,
    id: `box-${index + 1}`,
    number: index + 1,
    ...fields,
  }));
}

export function updateBox(device, fields) {
  return device.runWrite((writer) => writer.updateRecord('box', BOX.id, fields));
}

export function deleteRecord(device, recordType, id) {
  return device.runWrite((writer) => writer.deleteRecord(recordType, id));
}

/** Stores a photo of BOX with its file, and returns the file's bytes. */
export async function addPhoto(device, photoId, content = generateJpeg(1000)) {
  const jpegBytes = new Uint8Array(content);
  await device.app.photoStorage.writePhoto(photoId, jpegBytes);
  await device.runWrite((writer) =>
    writer.createRecord('boxPhoto', photoId, {
      moveId: MOVE_ID,
      boxId: BOX.id,
      width: 1280,
      height: 960,
      bytes: jpegBytes.length,
      createdAt: writer.now.toISOString(),
    }),
  );
  return jpegBytes;
}

export function getSyncStatus(device) {
  return device.app.engine.statusStore.getStatus();
}
