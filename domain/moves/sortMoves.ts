import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { CalendarDate } from '../dates';
import type { Move } from './move';

/** Returns upcoming moves, soonest first, followed by past moves, latest first. */
export function sortMoves(moves: Move[], today: CalendarDate): Move[] {
  const [upcomingMoves, pastMoves] = partition(moves, (move) => move.movingDate >= today);
  return [...orderBy(upcomingMoves, 'movingDate'), ...orderBy(pastMoves, 'movingDate', 'desc')];
}
