import { createSpellingCorrector } from '../spellingCorrector';

const correctSpelling = createSpellingCorrector(
  new Map(['chest', 'deposit', 'mattress', 'mover', 'moving', 'truck'].map((word) => [word, 10])),
);

it.each([
  ['depsoit', ['deposit']],
  ['matress', ['mattress']],
  ['movingtruck', ['moving', 'truck']],
])('corrects "%s"', (word, expectedWords) => {
  expect(correctSpelling([word])).toEqual(expectedWords);
});

it.each(['chess', 'movie', 'trick'])('keeps the valid English word "%s"', (word) => {
  expect(correctSpelling([word])).toEqual([word]);
});

it('corrects an off-topic typo to the off-topic word', () => {
  expect(correctSpelling(['footbal'])).toEqual(['football']);
});
