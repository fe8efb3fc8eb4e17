import { buildBoxPhoto } from '../../../dev/samples/buildBoxPhoto';
import { buildBox, buildMove } from '../../../dev/samples/recordBuilders';
import { findObsoletePhotoIds } from '../boxPhotos';

const NOW = new Date('2027-03-31T12:00:00.000Z');
const RECORDS = {
  photos: [buildBoxPhoto({ id: 'photo', boxId: 'box' })],
  boxes: [buildBox({ id: 'box', roomId: 'kitchen' })],
  moves: [buildMove()],
};

describe.each(['photos', 'boxes', 'moves'])('with a deleted record in %s', (listName) => {
  it.each([
    ['2027-03-01T12:00:00.000Z', []],
    ['2027-03-01T11:59:59.000Z', ['photo']],
  ])('for updatedAt %s, returns %j', (updatedAt, expectedIds) => {
    const records = {
      ...RECORDS,
      [listName]: [{ ...RECORDS[listName][0], deleted: true, updatedAt }],
    };

    expect(findObsoletePhotoIds(['photo'], records, NOW)).toEqual(expectedIds);
  });
});

it('returns a file without a record', () => {
  expect(findObsoletePhotoIds(['photo', 'orphaned'], RECORDS, NOW)).toEqual(['orphaned']);
});

it('keeps a photo whose box and move have not synced', () => {
  expect(findObsoletePhotoIds(['photo'], { ...RECORDS, boxes: [], moves: [] }, NOW)).toEqual([]);
});
