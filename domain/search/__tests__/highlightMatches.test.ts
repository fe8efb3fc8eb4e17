import { highlightMatches } from '../highlightMatches';
import { parseSearchTerms } from '../searchTerms';

function formatHighlights(text, query) {
  return highlightMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['Coffee maker', 'mak COF', '[Cof]fee [mak]er'],
  ['Straßenkarte', 'strassen', '[Straßen]karte'],
  ['Straßenkarte', 'karte', 'Straßen[karte]'],
  ['cafe\u0301 table', 'cafe', '[café] table'],
  ['kid’s toys', 'kids', '[kid’s] toys'],
  ['t-shirts', 'tshirt', '[t-shirt]s'],
  ['saucepan and pans', 'pan', 'saucepan and [pan]s'],
  ['🎄 厨房咖啡机', '咖啡', '🎄 厨房[咖啡]机'],
  ['ｶﾊﾞﾝ', 'バン', 'ｶ[ﾊﾞﾝ]'],
  ['mugs', 'kitchen mugs', '[mugs]'],
  ['Heavy\n\nOpen first', 'open', 'Heavy [Open] first'],
])('highlights %j for the query %j', (text, query, expectedText) => {
  expect(formatHighlights(text, query)).toBe(expectedText);
});

it('truncates long text around its first match', () => {
  const text = `${'Keep this dry. '.repeat(20)}The passport is on top. ${'Heavy. '.repeat(20)}`;

  expect(formatHighlights(text, 'passport')).toBe(
    '…Keep this dry. The [passport] is on top. Heavy. Heavy.…',
  );
});
