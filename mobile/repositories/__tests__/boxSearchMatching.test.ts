import fc from 'fast-check';
import { buildNumberedBox, openBoxStore } from './support/openBoxStore';

it.each([
  ['coffee maker', 'COFFEE'],
  ['coffee maker', 'cof'],
  ['coffee maker', 'f'],
  ['coffee maker', 'maker coffee'],
  ['coffee maker', '  coffee  '],
  ['Étagère blanche', 'etagere'],
  ['cafe table', 'café'],
  ['Łóżko', 'lozko'],
  ['Straßenkarte', 'strassen'],
  ['Гвозди', 'гвозди'],
  ['καφές', 'ΚΑΦΕΣ'],
  ['厨房咖啡机', '咖啡'],
  ['厨房咖啡机', '咖啡机'],
  ['𠮷野家の丼', '𠮷野'],
  ['コーヒーカップ', 'かっぷ'],
  ['커피 머신', '커피'],
  ['أَكْوَاب', 'اكواب'],
  ['किताबें', 'किताब'],
  ['เครื่องชงกาแฟ', 'กาแฟ'],
  ['Kaffeemaschine', 'maschine'],
  ['TV stand', 'tv'],
  ['T.V. stand', 'tv'],
  ["kid's toys", 'kid’s'],
  ['kid’s toys', 'kids'],
  ['t-shirts', 't-shirt'],
  ['t-shirts', 'tshirt'],
  ['wifi router', 'Wi-Fi'],
  ['55" TV', '55" TV'],
  ['pots AND pans', 'AND'],
  ['🎄 lights', '🎄'],
])('finds the item %j with the query %j', async (item, query) => {
  const { runSearch } = await openBoxStore([buildNumberedBox(1, { items: [item] })]);

  const { matches } = await runSearch(query);

  expect(matches).toEqual([{ boxId: 'box-1', field: 'item', text: item }]);
});

it.each([
  [['blue plate'], 'blue mug'],
  [['blue plate', 'red mug'], 'blue mug'],
  [['towels'], '%'],
  [['towels'], '_'],
  [['towels'], '*'],
  [['towels'], '"'],
  [['towels'], ''],
  [['towels'], 'lamp OR towels'],
  [['towels'], 'bedroom towels'],
  [['バス'], 'パス'],
])('does not find the items %j with the query %j', async (items, query) => {
  const { findBoxIds } = await openBoxStore([buildNumberedBox(1, { items })]);

  expect(await findBoxIds(query)).toEqual([]);
});

it.each([
  ['FTS5 syntax', 'NEAR(a b) index_text: ^"x'],
  ['SQL syntax', "'; DROP TABLE records; --"],
  ['a NUL and a lone surrogate', 'abc\u0000\ud800'],
  ['400 digits', '9'.repeat(400)],
  ['5,000 distinct words', Array.from({ length: 5000 }, (_, index) => `w${index}`).join(' ')],
  [
    '200 distinct emoji',
    String.fromCodePoint(...Array.from({ length: 200 }, (_, index) => 0x2600 + index)),
  ],
])('returns no match for a query of %s', async (_description, query) => {
  const { findBoxIds } = await openBoxStore([buildNumberedBox(1, { items: ['towels'] })]);

  expect(await findBoxIds(query)).toEqual([]);
});

it('finds any item by its own text', async () => {
  const { saveRecords, findBoxIds } = await openBoxStore([]);

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 20 }), async (suffix) => {
      await saveRecords({ box: [buildNumberedBox(1, { items: [`lamp${suffix}`] })] });

      expect(await findBoxIds(`lamp${suffix}`)).toEqual(['box-1']);
    }),
  );
});
