import type { BoxDetails } from '@boxturtle/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import { useState } from 'react';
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

  const loadNextPage = (): void => {
    if (result?.hasMore && !isPlaceholderData) setPage({ query, limit: limit * 2 });
  };

  if (!result?.query) {
    const roomBoxes = boxes.filter((box) => roomId === null || box.roomId === roomId);
    return { items: roomBoxes.map((box) => ({ key: box.id, box })), resultQuery: '', loadNextPage };
  }
  const boxesById = keyBy(boxes, 'id');
  const items = result.matches.flatMap((match) => {
    const box = boxesById[match.boxId];
    return box ? [{ key: `${box.id}:${match.field}:${match.text}`, box, match }] : [];
  });
  return { items, resultQuery: result.query, loadNextPage };
}
