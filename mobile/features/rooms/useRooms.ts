import type { Room } from '@boxturtle/domain';
import sortBy from 'lodash/sortBy';
import { useRecords } from '../common/useRecords';

export function useRooms(moveId: string): Room[] {
  const rooms = useRecords('room', moveId);
  return sortBy(rooms, (room) => room.sortIndex);
}
