import truncate from 'lodash/truncate';

const MAX_LIST_LENGTH = 56;

/** Lists the first `items` and counts the rest, as in "Plates, bowls +3 more". */
export function formatItemSummary(items: string[]): string {
  const joinItems = (count: number): string => items.slice(0, count).join(', ');
  let listedCount = 1;
  while (listedCount < items.length && joinItems(listedCount + 1).length <= MAX_LIST_LENGTH) {
    listedCount += 1;
  }
  const list = truncate(joinItems(listedCount), { length: MAX_LIST_LENGTH, omission: '…' });
  return listedCount < items.length ? `${list} +${items.length - listedCount} more` : list;
}
