import { buildBoxDetails, type BoxDetails } from '@boxturtle/domain';
import { useQueries } from '@tanstack/react-query';
import { createRecordListOptions } from '../common/recordQueryOptions';
import { useAccountStorage } from '../common/useAccountStorage';
import { useAllRecords } from '../common/useRecords';

/**
 * Returns the boxes of `moveId` in numeric order; undefined until first loaded. The result of
 * `combine` is structurally shared, so an unchanged box keeps its identity.
 */
export function useBoxes(moveId: string): BoxDetails[] | undefined {
  const { recordStore } = useAccountStorage();
  const rooms = useAllRecords('room');
  return useQueries({
    queries: [
      createRecordListOptions(recordStore, 'box', { moveId }),
      createRecordListOptions(recordStore, 'boxStatus', { moveId }),
      createRecordListOptions(recordStore, 'boxPhoto', { moveId }),
    ],
    combine: ([{ data: boxes }, { data: statuses }, { data: photos }]) =>
      boxes && statuses && photos && buildBoxDetails({ boxes, rooms, statuses, photos }),
  });
}
