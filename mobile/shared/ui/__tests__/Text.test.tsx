import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { Text } from '../Text';

function getLineHeight(text) {
  return StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
}

it.each([
  [1, 23],
  [1.3, 23],
  [2, undefined],
])('at font scale %d and a limit of 1.3, sets lineHeight to %s', (fontScale, expectedHeight) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  render(<Text maxFontSizeMultiplier={1.3}>Kitchen</Text>);

  expect(getLineHeight('Kitchen')).toBe(expectedHeight);
});

it('sets no lineHeight with adjustsFontSizeToFit', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

  render(<Text adjustsFontSizeToFit>$1,600.00</Text>);

  expect(getLineHeight('$1,600.00')).toBeUndefined();
});

it('maps aria-live to the native live region', () => {
  render(<Text aria-live="polite">2 selected</Text>);

  expect(screen.getByText('2 selected')).toHaveProp('accessibilityLiveRegion', 'polite');
});
