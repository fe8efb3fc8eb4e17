import { parseAnswer } from '../parseAnswer';

it.each([
  ['Keep it upright (always).', { type: 'paragraph', text: 'Keep it upright (always).' }],
  ['1.5 cubic feet is small.', { type: 'paragraph', text: '1.5 cubic feet is small.' }],
  ['2. Book movers', { type: 'listItem', number: 2, text: 'Book movers' }],
  [
    '2. Book movers (Fri, Jan 8)',
    { type: 'listItem', number: 2, text: 'Book movers', caption: 'Fri, Jan 8' },
  ],
])('parses %p', (line, expectedBlock) => {
  expect(parseAnswer(line).blocks).toEqual([expectedBlock]);
});

it('separates related questions from the answer', () => {
  expect(parseAnswer('Try these:\n\n• Am I behind?')).toEqual({
    blocks: [{ type: 'paragraph', text: 'Try these:' }],
    relatedQuestions: ['Am I behind?'],
  });
});
