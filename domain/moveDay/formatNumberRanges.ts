import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

const MIN_RANGE_LENGTH = 3;

/** Returns `numbers` in ascending order with consecutive runs shortened, as in "1–5, 8, 9". */
export function formatNumberRanges(numbers: number[]): string {
  const runs: number[][] = [];
  for (const number of sortBy(uniq(numbers))) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === number - 1) lastRun.push(number);
    else runs.push([number]);
  }
  return runs
    .map((run) => (run.length < MIN_RANGE_LENGTH ? run.join(', ') : `${run[0]}–${run.at(-1)}`))
    .join(', ');
}
