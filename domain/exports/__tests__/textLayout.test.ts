import { fitText, wrapText } from '../textLayout';

describe('wrapText', () => {
  it.each([
    ['wraps between words', 'pots pans and lids', ['pots pans', 'and lids']],
    ['keeps line breaks and omits blank lines', 'a\r\n\r\nb', ['a', 'b']],
    ['splits a word that is wider than the line', 'WWWWWWW', ['WWWWW', 'WW']],
    ['splits text without spaces', '厨房用品和餐具', ['厨房用品', '和餐具']],
    ['keeps emoji sequences whole', '👍🏽👍🏽👍🏽👍🏽', ['👍🏽👍🏽👍🏽', '👍🏽']],
    ['returns no lines for empty text', '', []],
  ])('%s', (_, text, expectedLines) => {
    expect(wrapText(text, 50, 10)).toEqual(expectedLines);
  });
});

describe('fitText', () => {
  it('uses maxFontSize when the text fits', () => {
    const fittedText = fitText('Den', { width: 200, height: 40 }, 24);

    expect(fittedText).toMatchObject({ lines: ['Den'], fontSize: 24 });
  });

  it('shrinks a long word instead of splitting it', () => {
    const { lines } = fitText('Conservatory', { width: 100, height: 100 }, 24);

    expect(lines).toEqual(['Conservatory']);
  });

  it('wraps when that allows a larger font size', () => {
    const { lines } = fitText('Grandma’s upstairs sewing room', { width: 140, height: 32 }, 24);

    expect(lines).toEqual(['Grandma’s upstairs', 'sewing room']);
  });
});
