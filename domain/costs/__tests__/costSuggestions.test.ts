import { listCostSuggestions, MOVE_TYPES } from '../..';
import { buildCost, buildMove } from '../../../dev/samples/recordBuilders';

function listTitles(moveOverrides, loggedTitles = []) {
  const costs = loggedTitles.map((title) => buildCost({ title }));
  return listCostSuggestions(buildMove(moveOverrides), costs).map(({ title }) => title);
}

it.each([
  ['apartment', 'Overlapping rent'],
  ['apartment', 'Parking permit'],
  ['house', 'Move-out cleaning'],
  ['longDistance', 'Tolls'],
  ['college', 'Dorm bedding'],
  ['downsizing', 'Storage unit'],
  ['military', 'Weight tickets'],
])('suggests for moveType %s: %s', (moveType, expectedTitle) => {
  expect(listTitles({ moveType })).toContain(expectedTitle);
});

it.each([
  [{ moveType: 'apartment' }, 'Weight tickets'],
  [{ moveType: 'house' }, 'Overlapping rent'],
  [{ hasPets: false }, 'Pet deposit'],
  [{ hiresMovers: false }, 'Tips for the crew'],
])('omits for %j: %s', (moveOverrides, title) => {
  expect(listTitles(moveOverrides)).not.toContain(title);
});

it('returns a title, a category and the refundable flag, without an amount', () => {
  const [suggestion] = listCostSuggestions(buildMove(), []);

  expect(suggestion).toEqual({ title: 'Security deposit', category: 'deposits', refundable: true });
});

it.each(MOVE_TYPES)('removes exactly the logged suggestion for moveType %s', (moveType) => {
  const titles = listTitles({ moveType });

  const removedTitles = titles.map((loggedTitle) =>
    titles.filter((title) => !listTitles({ moveType }, [loggedTitle]).includes(title)),
  );

  expect(removedTitles).toEqual(titles.map((title) => [title]));
});

it.each([
  ['cleaners', 'Move-out cleaning'],
  ['PARKING PERMIT for the truck', 'Parking permit'],
])('treats %j as logging %j', (loggedTitle, title) => {
  expect(listTitles({}, [loggedTitle])).not.toContain(title);
});

it.each([
  ['Old security deposit', 'Security deposit'],
  ['Cleaning supplies', 'Move-out cleaning'],
])('does not treat %j as logging %j', (loggedTitle, title) => {
  expect(listTitles({}, [loggedTitle])).toContain(title);
});
