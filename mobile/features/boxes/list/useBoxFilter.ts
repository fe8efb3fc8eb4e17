import type { BoxDetails, BoxRoom } from '@boxturtle/domain';
import { useState } from 'react';

export interface BoxFilter {
  query: string;
  setQuery: (query: string) => void;
  /** Undefined selects all rooms, also after the selected room has lost its last box. */
  room: BoxRoom | undefined;
  setRoomId: (roomId: string | null) => void;
}

export function useBoxFilter(boxes: BoxDetails[]): BoxFilter {
  const [query, setQuery] = useState('');
  const [roomId, setRoomId] = useState<string | null>(null);
  const room = boxes.find((box) => box.roomId === roomId)?.room;
  return { query, setQuery, room, setRoomId };
}
