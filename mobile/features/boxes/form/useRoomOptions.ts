import { listBoxRooms, type BoxDetails, type BoxRoom } from '@boxturtle/domain';
import unionBy from 'lodash/unionBy';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { useRooms } from '../../rooms/useRooms';

/** Returns the move's rooms, then the deleted or unsynced rooms that `boxes` still use. */
export function useRoomOptions(boxes: BoxDetails[]): BoxRoom[] {
  const rooms = useRooms(useCurrentMove().id);
  return unionBy<BoxRoom>(rooms, listBoxRooms(boxes), 'id');
}
