import { buildUnloadingReport, countBoxesAtOrAfter } from '../unloadingReport';

function buildBoxes(statuses) {
  return statuses.map((status, index) => ({ number: index + 1, status }));
}

it('returns no report while no box is unloaded', () => {
  expect(buildUnloadingReport(buildBoxes(['packed', 'loaded']))).toBeUndefined();
});

it.each(['unloaded', 'inRoom', 'unpacked'])(
  'lists the missing boxes once a box is %s',
  (status) => {
    const boxes = buildBoxes(['packed', 'loaded', status]);

    expect(buildUnloadingReport(boxes)).toEqual({
      onTruckBoxes: [{ number: 2, status: 'loaded' }],
      neverLoadedBoxes: [{ number: 1, status: 'packed' }],
    });
  },
);

it('counts the boxes at targetStatus and at later statuses', () => {
  const boxes = buildBoxes(['packed', 'loaded', 'unloaded', 'unpacked']);

  expect(countBoxesAtOrAfter(boxes, 'unloaded')).toBe(2);
});
