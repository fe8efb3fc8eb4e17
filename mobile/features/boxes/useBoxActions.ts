import { formatCount, type Box, type Room } from '@boxturtle/domain';
import { assignBoxRooms } from '../../repositories/boxWrites';
import { useDeleteRecords, useUndoableWrite } from '../common/useUndoableWrite';

/** Each action offers Undo, and resolves to whether it was committed. */
interface BoxActions {
  deleteBoxes: (boxes: Box[]) => Promise<boolean>;
  changeRoom: (boxes: Box[], room: Room) => Promise<boolean>;
}

/** Returns, for example, "Box 7" or "3 boxes". */
export function formatBoxes(boxes: Box[]): string {
  const [box] = boxes;
  return box && boxes.length === 1
    ? `Box ${box.number}`
    : formatCount(boxes.length, 'box', 'boxes');
}

export function useBoxActions(): BoxActions {
  const deleteRecords = useDeleteRecords('box');
  const runUndoableWrite = useUndoableWrite();
  return {
    deleteBoxes: (boxes) => {
      const boxIds = boxes.map(({ id }) => id);
      return deleteRecords(boxIds, `${formatBoxes(boxes)} deleted`);
    },
    changeRoom: (boxes, room) => {
      const assignments = boxes.map(({ id }) => ({ id, roomId: room.id }));
      return runUndoableWrite({
        message: `${formatBoxes(boxes)} will go to ${room.name}`,
        apply: (writer) => assignBoxRooms(writer, assignments),
        revert: (writer) => assignBoxRooms(writer, boxes),
      });
    },
  };
}
