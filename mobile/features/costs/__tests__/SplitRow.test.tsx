import { render } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SplitRow } from '../SplitRow';

it('does not set flexShrink on the leading view, so that Yoga applies its flexBasis', () => {
  const [leadingView] = render(<SplitRow trailing={null} />).toJSON().children;

  expect(StyleSheet.flatten(leadingView.props.style)).toEqual({
    flexBasis: 216,
    flexGrow: 1,
    maxWidth: '100%',
  });
});
