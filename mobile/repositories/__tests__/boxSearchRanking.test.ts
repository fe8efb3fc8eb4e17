import { buildNumberedBox, openBoxStore } from './support/openBoxStore';

it.each(['7', '#7', 'box 7', ' BOX #7 ', 'box7', '007'])(
  'ranks Box 7 first for %j',
  async (query) => {
    const { findBoxIds } = await openBoxStore([
      buildNumberedBox(1, { items: ['box of 7 candles'] }),
      buildNumberedBox(7),
      buildNumberedBox(70),
    ]);

    const [firstBoxId] = await findBoxIds(query);

    expect(firstBoxId).toBe('box-7');
  },
);

it('lists text matches after the box with that number', async () => {
  const { findBoxIds } = await openBoxStore([
    buildNumberedBox(1, { items: ['size 7 boots'] }),
    buildNumberedBox(7),
  ]);

  expect(await findBoxIds('7')).toEqual(['box-7', 'box-1']);
});

it.each(['pa', 'pan'])('ranks a word start above a match inside a word for %j', async (query) => {
  const { findBoxIds } = await openBoxStore([
    buildNumberedBox(1, { items: ['saucepan'] }),
    buildNumberedBox(2, { items: ['frying pan'] }),
  ]);

  expect(await findBoxIds(query)).toEqual(['box-2', 'box-1']);
});

it('ranks items above notes, and notes above rooms', async () => {
  const { findBoxIds } = await openBoxStore([
    buildNumberedBox(1, { roomId: 'bedroom' }),
    buildNumberedBox(2, { notes: 'Screws for the bed' }),
    buildNumberedBox(3, { items: ['bed sheets'] }),
  ]);

  expect(await findBoxIds('bed')).toEqual(['box-3', 'box-2', 'box-1']);
});

it('sorts matches of equal rank by box number', async () => {
  const { findBoxIds } = await openBoxStore([
    buildNumberedBox(10, { items: ['mugs'] }),
    buildNumberedBox(2, { items: ['mugs'] }),
  ]);

  expect(await findBoxIds('mugs')).toEqual(['box-2', 'box-10']);
});

it('lists each box once for a room name', async () => {
  const { findBoxIds } = await openBoxStore([
    buildNumberedBox(1, { items: ['mugs', 'plates'] }),
    buildNumberedBox(2, { items: ['kitchen scale', 'whisk'] }),
  ]);

  expect(await findBoxIds('kitchen')).toEqual(['box-2', 'box-1']);
});

it.each(['kitchen lamp', 'lamp k', 'kitchen tv'])(
  'combines item and room terms in %j',
  async (query) => {
    const { findBoxIds } = await openBoxStore([
      buildNumberedBox(1, { items: ['lamp', 'TV'], roomId: 'bedroom' }),
      buildNumberedBox(2, { items: ['lamp', 'TV'] }),
    ]);

    expect(await findBoxIds(query)).toEqual(['box-2']);
  },
);

it.each([
  ['roomId', { roomId: 'bedroom' }],
  ['moveId', { moveId: 'move-2' }],
])('restricts matches to the requested %s', async (_name, scope) => {
  const { findBoxIds } = await openBoxStore([
    buildNumberedBox(1, { items: ['lamp'] }),
    buildNumberedBox(2, { items: ['lamp'], ...scope }),
  ]);

  expect(await findBoxIds('lamp', scope)).toEqual(['box-2']);
});

it.each([
  [1, true],
  [2, false],
])('with two matches and limit %i, hasMore is %s', async (limit, expectedHasMore) => {
  const { runSearch } = await openBoxStore([
    buildNumberedBox(1, { items: ['red mug', 'tea mug'] }),
  ]);

  const { matches, hasMore } = await runSearch('mug', { limit });

  expect(matches).toHaveLength(limit);
  expect(hasMore).toBe(expectedHasMore);
});
