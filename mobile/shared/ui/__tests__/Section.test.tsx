import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from '../Section';

it('announces a field error when it appears', () => {
  render(<FieldError message={undefined} />);

  screen.rerender(<FieldError message="Box 4 already exists" />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Box 4 already exists'],
  ]);
});
