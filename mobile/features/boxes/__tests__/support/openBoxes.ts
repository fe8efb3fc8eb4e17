import { openTab, pressButton, pressByRole } from '../../../../__tests__/support/interactions';
import { renderApp } from '../../../../__tests__/support/renderApp';
import {
  BEDROOM,
  buildNumberedBox,
  KITCHEN,
} from '../../../../repositories/__tests__/support/openBoxStore';

export { buildNumberedBox };

export function buildBoxes(boxCount) {
  return Array.from({ length: boxCount }, (_, index) => buildNumberedBox(index + 1));
}

export async function openBoxes(boxes = [], { records = {}, ...options } = {}) {
  const app = await renderApp({
    ...options,
    records: { room: [KITCHEN, BEDROOM], box: boxes, ...records },
  });
  await openTab('Boxes');
  return app;
}

export async function openNewKitchenBox(boxes = [], options = {}) {
  const app = await openBoxes(boxes, options);
  await pressButton('Add box');
  await pressByRole('radio', 'Kitchen');
  return app;
}
