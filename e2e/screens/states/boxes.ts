import { choosePhotos, createPhotoJpeg } from '../../../dev/automation/photos';
import { buildBoxPhoto } from '../../../dev/samples/buildBoxPhoto';
import { buildBox, buildMove, buildRoom } from '../../../dev/samples/recordBuilders';
import { enterText, openTab, pressButton, pressByRole } from '../../support/interactions';

function buildLongTextRecords() {
  const room = buildRoom({ name: 'Grandmother’s upstairs bedroom', color: 'violet' });
  const longItem =
    'Hand-painted porcelain serving platters from the summer we spent in Copenhagen!!';
  const box = buildBox({
    number: 99_999,
    roomId: room.id,
    items: [longItem, 'Tea'],
    fragile: true,
  });
  return {
    move: [buildMove()],
    room: [room],
    box: [
      box,
      buildBox({ number: 99_999, roomId: 'unsynced' }),
      buildBox({ number: 128, roomId: room.id }),
    ],
    boxPhoto: [buildBoxPhoto({ boxId: box.id })],
  };
}

async function openBoxWithPhotos(page) {
  await pressButton(page, /^Box 1,/);
  const landscape = await createPhotoJpeg(page, { width: 800, height: 600 });
  await choosePhotos(page, [landscape, await createPhotoJpeg(page, { width: 600, height: 800 })]);
  await page.getByRole('button', { name: 'View photo 2' }).waitFor();
}

const STATES = [
  {
    name: 'list',
    isPremium: true,
    navigate: async (page) => {
      await openBoxWithPhotos(page);
      await pressButton(page, 'Save');
    },
  },
  { name: 'empty', records: { move: [buildMove()] } },
  { name: 'search', navigate: (page) => enterText(page, 'Search boxes', 'cof') },
  { name: 'no-results', navigate: (page) => enterText(page, 'Search boxes', 'saxophone') },
  {
    name: 'selection',
    navigate: async (page) => {
      await pressButton(page, 'Select');
      await pressByRole(page, 'checkbox', /^Box 2,/);
    },
  },
  { name: 'form', isPremium: true, navigate: openBoxWithPhotos },
  {
    name: 'form-error',
    navigate: async (page) => {
      await pressButton(page, 'Add box');
      await enterText(page, 'Box number', '3');
      await choosePhotos(page, [Buffer.from('not an image')]);
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'photo-viewer',
    navigate: async (page) => {
      await openBoxWithPhotos(page);
      await pressButton(page, 'View photo 2');
    },
  },
  { name: 'long-text-list', isPremium: true, records: buildLongTextRecords() },
  {
    name: 'long-text-form',
    records: buildLongTextRecords(),
    navigate: (page) => pressButton(page, /^Box 99999, Grandmother/),
  },
];

export default STATES.map((state) => ({
  ...state,
  navigate: async (page) => {
    await openTab(page, 'Boxes');
    await state.navigate?.(page);
  },
}));
