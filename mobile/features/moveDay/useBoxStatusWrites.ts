import type { Box } from '@boxturtle/domain';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import {
  transitionBoxStatus,
  type BoxStatusChange,
  type BoxStatusTransition,
} from '../../repositories/boxStatusWrites';
import { useWrite } from '../common/useWrite';

/** Calls resolve in call order, to undefined when the transaction was not committed. */
interface BoxStatusWrites {
  applyTransition: (
    box: Box,
    transition: BoxStatusTransition,
  ) => Promise<BoxStatusChange | undefined>;
  /** Keeps a status that was set after `change`, for example by sync. */
  undoChange: (box: Box, change: BoxStatusChange) => Promise<BoxStatusChange | undefined>;
}

export function useBoxStatusWrites(): BoxStatusWrites {
  const runWrite = useWrite();
  // Overlapping writes share one query refresh and can resolve in reverse order.
  const [mutex] = useState(() => new Mutex());

  const applyTransition: BoxStatusWrites['applyTransition'] = async (box, transition) => {
    let change: BoxStatusChange | undefined;
    const isSaved = await mutex.runExclusive(() =>
      runWrite(async (writer) => {
        change = await transitionBoxStatus(writer, box, transition);
      }),
    );
    return isSaved ? change : undefined;
  };

  const undoChange: BoxStatusWrites['undoChange'] = (box, { previousStatus, status }) =>
    applyTransition(box, (storedStatus) => (storedStatus === status ? previousStatus : undefined));

  return { applyTransition, undoChange };
}
