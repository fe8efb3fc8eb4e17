import type { BoxDetails } from '@boxturtle/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { SEARCH_PAGE_SIZE, searchBoxes, type BoxMatch } from '../../../repositories/boxSearch';
import { createDatabaseQueryOptions } from '../../common/recordQueryOptions';
import { useAccountStorage } from '../../common/useAccountStorage';
import type { BoxFilter } from './useBoxFilter';

export interface BoxListItem {
  key: string;
  box: BoxDetails;
  /** Set for a search result. */
  match?: BoxMatch;
}

interface BoxListItems {
  items: BoxListItem[];
  /** The query that produced `items`; it lags `filter.query` while a search runs. */
  resultQuery: string;
  loadNextPage: () => void;
}

function buildRoomItems(boxes: BoxDetails[], roomId: string | null): BoxListItem[] {
  return boxes
    .filter((box) => roomId === null || box.roomId === roomId)
    .map((box) => ({ key: box.id, box }));
}

/** Keys are indexes, so that a keystroke updates the mounted rows without reordering them. */
function buildMatchItems(boxes: BoxDetails[], matches: BoxMatch[]): BoxListItem[] {
  const boxesById = keyBy(boxes, 'id');
  return matches.flatMap((match, index) => {
    const box = boxesById[match.boxId];
    return box ? [{ key: String(index), box, match }] : [];
  });
}

/**
 * Returns the search results, or without a query the `boxes` of the selected room. Each request has
 * its own query key, so a slow earlier search cannot replace a later result.
 */
export function useBoxListItems(
  moveId: string,
  boxes: BoxDetails[],
  filter: BoxFilter,
): BoxListItems {
  const { recordStore } = useAccountStorage();
  const query = filter.query.trim();
  const roomId = filter.room?.id ?? null;
  const [page, setPage] = useState({ query, limit: SEARCH_PAGE_SIZE });
  const limit = page.query === query ? page.limit : SEARCH_PAGE_SIZE;

  const request = { moveId, roomId, query, limit };
  const { data: result, isPlaceholderData } = useQuery({
    ...createDatabaseQueryOptions(
      recordStore,
      ['boxSearch', request],
      ['box', 'room'],
      async (database) => ({
        query,
        ...(await searchBoxes(database, request)),
      }),
    ),
    initialData: query === '' ? { query, matches: [], hasMore: false } : undefined,
    placeholderData: keepPreviousData,
    // Every cached query runs again after each write.
    gcTime: 0,
  });

  const loadNextPage = useLatestCallback(() => {
    if (result?.hasMore && !isPlaceholderData) setPage({ query, limit: limit * 2 });
  });

  const items = result?.query
    ? buildMatchItems(boxes, result.matches)
    : buildRoomItems(boxes, roomId);
  return { items, resultQuery: result?.query ?? '', loadNextPage };
}
