import { buildMove } from '../../../dev/samples/recordBuilders';
import { sortMoves } from '../sortMoves';

it('sorts upcoming moves ascending, then past moves descending', () => {
  const moves = ['2026-05-01', '2027-06-01', '2026-12-01', '2027-01-08'].map((movingDate) =>
    buildMove({ movingDate }),
  );

  const sortedDates = sortMoves(moves, '2027-01-08').map((move) => move.movingDate);

  expect(sortedDates).toEqual(['2027-01-08', '2027-06-01', '2026-12-01', '2026-05-01']);
});
