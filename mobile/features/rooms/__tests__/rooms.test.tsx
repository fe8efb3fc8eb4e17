import { screen } from '@testing-library/react-native';
import { buildBox, buildRoom } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  openSettingsRow,
  pressButton,
  pressByRole,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const KITCHEN = buildRoom({ id: 'kitchen' });
const OFFICE = buildRoom({ id: 'office', name: 'Office', color: 'blue', sortIndex: 1 });

async function openRooms() {
  const app = await renderApp({
    records: { room: [KITCHEN, OFFICE], box: [buildBox({ roomId: 'kitchen' })] },
  });
  await openSettingsRow(/^Rooms/);
  return app;
}

it('appends a room with the inferred type and the least used color', async () => {
  const { readRecords } = await openRooms();
  await pressButton('Add a room');
  await enterText('Room name', 'Guest bath');

  await pressButton('Save room');

  const room = (await readRecords('room')).at(-1);
  expect(room).toMatchObject({ roomType: 'bathroom', color: 'violet', sortIndex: 2 });
});

it('keeps a selected type when the name changes', async () => {
  const { readRecords } = await openRooms();
  await pressButton('Kitchen, 1 box');
  await pressButton('Type, Kitchen');
  await pressByRole('radio', 'Storage');
  await enterText('Room name', 'Pantry');

  await pressButton('Save room');

  expect((await readRecords('room'))[0]).toMatchObject({ name: 'Pantry', roomType: 'storage' });
});

it('rejects a duplicate name inline', async () => {
  await openRooms();
  await pressButton('Add a room');
  await enterText('Room name', 'kitchen ');

  await pressButton('Save room');

  expect(await screen.findByText('You already have a room with this name')).toBeOnTheScreen();
});

it('keeps the entered name when the discard prompt is declined', async () => {
  await openRooms();
  await pressButton('Add a room');
  await enterText('Room name', 'Sunroom');
  await pressButton('Dismiss');

  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Sunroom')).toBeOnTheScreen();
});

it('deletes a room without boxes immediately', async () => {
  const { readRecords } = await openRooms();

  await pressButton('Delete Office');

  expect(await readRecords('room')).toMatchObject([{ id: 'kitchen' }]);
});

it('reassigns the boxes of a deleted room to the selected room', async () => {
  const { readRecords } = await openRooms();
  await pressButton('Delete Kitchen');

  await pressButton('Move to Office');

  expect(await readRecords('room')).toMatchObject([{ id: 'office' }]);
  expect(await readRecords('box')).toMatchObject([{ roomId: 'office' }]);
});

it('reassigns the boxes of a deleted room to a new room', async () => {
  await openRooms();
  await pressButton('Delete Kitchen');
  await pressButton('A new room');
  await enterText('Room name', 'Pantry');

  await pressButton('Save room');

  expect(await screen.findByRole('button', { name: 'Pantry, 1 box' })).toBeOnTheScreen();
});

it('restores the room and its boxes on Undo', async () => {
  await openRooms();
  await pressButton('Delete Kitchen');
  await pressButton('Move to Office');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Kitchen, 1 box' })).toBeOnTheScreen();
});
