import type { Box } from '../boxes/box';
import type { Move } from '../moves';

export type BoxLookupFailure =
  | { type: 'foreignCode' }
  | { type: 'unknownBox' }
  | { type: 'deletedBox' | 'deletedMove' | 'otherMove'; box: Box; move: Move };

export type BoxLookup = { type: 'found'; box: Box } | BoxLookupFailure;

/** `box` and its `move` are the stored records, including deleted ones, that a link refers to. */
export function classifyLinkedBox(
  box: Box | undefined,
  move: Move | undefined,
  currentMoveId: string,
): BoxLookup {
  if (!box || !move) return { type: 'unknownBox' };
  if (move.deleted) return { type: 'deletedMove', box, move };
  if (box.deleted) return { type: 'deletedBox', box, move };
  return move.id === currentMoveId ? { type: 'found', box } : { type: 'otherMove', box, move };
}

export function describeBoxLookupFailure(failure: BoxLookupFailure): {
  title: string;
  message: string;
} {
  switch (failure.type) {
    case 'foreignCode':
      return {
        title: 'That’s not a Boxturtle label',
        message: 'Scan a label printed from this app, or type the box’s number.',
      };
    case 'unknownBox':
      return {
        title: 'This box isn’t on your phone',
        message: 'If it was added on another phone, sign in to the same account on both.',
      };
    case 'deletedBox':
      return {
        title: `Box ${failure.box.number} was deleted`,
        message: 'To keep track of it, add it again and print a new label.',
      };
    case 'deletedMove':
      return {
        title: `Box ${failure.box.number} is from a deleted move`,
        message: `This label was made for ${failure.move.name}.`,
      };
    case 'otherMove':
      return {
        title: `Box ${failure.box.number} is from another move`,
        message: `It belongs to ${failure.move.name}.`,
      };
  }
}
