import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

const announceText = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const listAnnouncements = () => announceText.mock.calls.map(([text]) => text);

beforeEach(() => announceText.mockClear());

it('announces an alert when it appears', () => {
  render(<Text role="alert">Enter a title.</Text>);

  expect(listAnnouncements()).toEqual(['Enter a title.']);
});

it('announces a live region only when its text changes', () => {
  render(<Text aria-live="polite">Page 1</Text>);

  screen.rerender(<Text aria-live="polite">Page 2</Text>);

  expect(listAnnouncements()).toEqual(['Page 2']);
});

it('does not announce plain text', () => {
  render(<Text>Page 1</Text>);

  screen.rerender(<Text>Page 2</Text>);

  expect(listAnnouncements()).toEqual([]);
});
