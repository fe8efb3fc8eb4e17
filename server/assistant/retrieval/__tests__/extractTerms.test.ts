import { extractTerms, splitWords } from '../extractTerms';

function getTerms(text) {
  return extractTerms(splitWords(text));
}

it.each([
  ['2br apt', ['bedroom', 'apartment']],
  ['a two bed condo', ['bedroom', 'apartment']],
  ['How far in advance?', ['when']],
  ['the moving company’s quotes', ['mover', 'estim']],
  ['DD-2278', ['dd', '2278']],
])('reduces "%s" to canonical terms', (text, expectedTerms) => {
  expect(getTerms(text)).toEqual(expectedTerms);
});

it.each([
  ['boxing', 'boxes'],
  ['books', 'booking'],
  ['apartment', 'apart'],
  ['vacation', 'vacate'],
])('distinguishes "%s" from "%s"', (firstWord, secondWord) => {
  expect(getTerms(firstWord)).not.toEqual(getTerms(secondWord));
});
