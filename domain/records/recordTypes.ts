import type { ChatMessage } from '../assistant';
import type { Box, BoxPhoto } from '../boxes';
import type { Cost } from '../costs';
import type { EssentialItemRecord } from '../essentials';
import type { BoxStatusRecord } from '../moveDay';
import type { Move, Room } from '../moves';
import type { TaskRecord } from '../tasks';
import type { RecordMetadata } from './recordMetadata';

export const RECORD_TYPES = [
  'move',
  'task',
  'room',
  'box',
  'boxStatus',
  'boxPhoto',
  'essentialItem',
  'cost',
  'chatMessage',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordByType {
  move: Move;
  task: TaskRecord;
  room: Room;
  box: Box;
  boxStatus: BoxStatusRecord;
  boxPhoto: BoxPhoto;
  essentialItem: EssentialItemRecord;
  cost: Cost;
  chatMessage: ChatMessage;
}

/** The fields of a record that travel in `Change.data`. */
export type RecordData<Type extends RecordType> = Omit<RecordByType[Type], keyof RecordMetadata>;
