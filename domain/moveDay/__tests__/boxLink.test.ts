import { formatBoxLink, parseBoxLink } from '../boxLink';

const BOX_ID = '3f2b8c1e-7a4d-4e9b-a1c5-0d6e8f7a9b2c';

describe('formatBoxLink', () => {
  it('returns a boxturtle link that contains only boxId', () => {
    expect(formatBoxLink(BOX_ID)).toBe('boxturtle://box/3f2b8c1e-7a4d-4e9b-a1c5-0d6e8f7a9b2c');
  });
});

describe('parseBoxLink', () => {
  it('returns the id that formatBoxLink encoded', () => {
    expect(parseBoxLink(formatBoxLink(BOX_ID))).toBe(BOX_ID);
  });

  it('ignores surrounding whitespace', () => {
    expect(parseBoxLink(' boxturtle://box/box-7\n')).toBe('box-7');
  });

  it.each([
    '',
    '7',
    'https://example.com/box/box-7',
    'https://example.com/?next=boxturtle://box/box-7',
    'boxturtle://checklist',
    'boxturtle://box/',
    'boxturtle://box/box-7/photos',
    'WIFI:S:Home;T:WPA;P:secret;;',
  ])('returns undefined for %j', (text) => {
    expect(parseBoxLink(text)).toBeUndefined();
  });
});
