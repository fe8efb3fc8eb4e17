import { enterText, pressButton, pressByRole } from '../../support/interactions';

async function openTypeStep(page) {
  await pressButton(page, 'Plan my move');
  await pressButton(page, 'Continue');
}

async function openRoomsStep(page) {
  await openTypeStep(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip');
}

export default [
  { name: 'welcome' },
  { name: 'details', navigate: (page) => pressButton(page, 'Plan my move') },
  {
    name: 'details-error',
    navigate: async (page) => {
      await pressButton(page, 'Plan my move');
      for (let count = 0; count < 3; count += 1) await pressButton(page, 'Previous month');
      await pressByRole(page, 'radio', / 1, /);
      await enterText(page, 'Move name', 'From Maple Street to the house by the lake');
    },
  },
  { name: 'move-type', navigate: openTypeStep },
  {
    name: 'household',
    isPremium: true,
    navigate: async (page) => {
      await openTypeStep(page);
      await pressByRole(page, 'radio', /^Military relocation/);
      await pressButton(page, 'Continue');
    },
  },
  { name: 'rooms', navigate: openRoomsStep },
  {
    name: 'room-sheet',
    navigate: async (page) => {
      await openRoomsStep(page);
      await pressButton(page, 'Add a room');
      await enterText(page, 'Room name', 'kitchen');
      await pressButton(page, 'Save room');
    },
  },
  {
    name: 'currency',
    navigate: async (page) => {
      await openRoomsStep(page);
      await pressButton(page, /^Currency/);
    },
  },
].map((state) => ({ ...state, records: {} }));
