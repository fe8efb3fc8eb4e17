import { listBoxRooms, type BoxDetails, type BoxRoom } from '@boxturtle/domain';
import { useState } from 'react';

export interface BoxFilter {
  query: string;
  setQuery: (query: string) => void;
  /** The rooms that have at least one box. */
  rooms: BoxRoom[];
  /** Undefined selects all rooms. */
  room: BoxRoom | undefined;
  setRoomId: (roomId: string | null) => void;
}

export function useBoxFilter(boxes: BoxDetails[]): BoxFilter {
  const [query, setQuery] = useState('');
  const [roomId, setRoomId] = useState<string | null>(null);
  const rooms = listBoxRooms(boxes);
  return { query, setQuery, rooms, room: rooms.find(({ id }) => id === roomId), setRoomId };
}
