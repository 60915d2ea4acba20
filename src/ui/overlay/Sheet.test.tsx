import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider, SheetHost } from './OverlayProvider';
import { Sheet } from './Sheet';

function Sheets({ openTitles }) {
  return (
    <GestureHandlerRootView>
      <OverlayProvider>
        <SheetHost>
          {['First', 'Second'].map((title) => (
            <Sheet key={title} isVisible={openTitles.includes(title)} title={title} onClose={() => {}}>
              <TextInput aria-label={`${title} field`} />
            </Sheet>
          ))}
        </SheetHost>
      </OverlayProvider>
    </GestureHandlerRootView>
  );
}

afterEach(() => jest.clearAllMocks());

it('keeps its state when the sheet below it closes', () => {
  render(<Sheets openTitles={['First', 'Second']} />);
  fireEvent.changeText(screen.getByLabelText('Second field'), 'typed');

  screen.rerender(<Sheets openTitles={['Second']} />);

  expect(screen.getByLabelText('Second field')).toHaveDisplayValue('typed');
});

it('dismisses the keyboard of the screen that it covers', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<Sheets openTitles={[]} />);

  screen.rerender(<Sheets openTitles={['First']} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("moves the screen reader's focus to its title", async () => {
  render(<Sheets openTitles={['First']} />);

  await waitFor(
    () =>
      expect(
        jest
          .mocked(AccessibilityInfo.sendAccessibilityEvent)
          .mock.calls.map(([text, type]) => [text.props.children, type]),
      ).toEqual([['First', 'focus']]),
    { timeout: 20_000 },
  );
});
