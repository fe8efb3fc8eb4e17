import { buildBox, buildBoxStatus, buildRoom } from '../../../../../dev/samples/recordBuilders';
import { openTab, pressButton } from '../../../../__tests__/support/interactions';
import { renderApp } from '../../../../__tests__/support/renderApp';

const ROOMS = [buildRoom({ name: 'Kitchen' }), buildRoom({ name: 'Office', sortIndex: 1 })];

/** Opens the board with one box for each of `statuses`: odd numbers in Kitchen, even in Office. */
export async function renderBoard(statuses) {
  const boxes = statuses.map((_, index) =>
    buildBox({ id: `box-${index + 1}`, number: index + 1, roomId: ROOMS[index % 2].id }),
  );
  const statusRecords = boxes
    .map((box, index) => buildBoxStatus(box, statuses[index]))
    .filter(({ status }) => status !== 'packed');
  const app = await renderApp({
    records: { room: ROOMS, box: boxes, boxStatus: statusRecords },
    isPremium: true,
  });
  await openTab('More');
  await pressButton(/^Move Day/);
  return app;
}
