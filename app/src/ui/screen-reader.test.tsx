import { render, screen } from '@testing-library/react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { AccessibilityInfo, Platform, type GestureResponderEvent } from 'react-native';
import { Banner, Dialog, FieldError, notePressed, Segments } from '.';

const spoken = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);

beforeEach(() => jest.clearAllMocks());

test('an error is spoken when it comes and when it changes, but not at each second of its countdown', () => {
  render(<FieldError />);
  for (const error of ['Wrong password.', 'Try again in 0:59.', 'Try again in 0:58.']) {
    screen.rerender(<FieldError error={error} />);
  }
  expect(spoken()).toEqual(['Wrong password.', 'Try again in 0:59.']);
});

test('a banner that several screens show at once is spoken once', () => {
  const banner = <Banner icon={WifiOff} title="Offline" body="Showing what is saved." />;
  render(
    <>
      {banner}
      {banner}
    </>,
  );
  expect(spoken()).toEqual(['Offline\nShowing what is saved.']);
});

test('VoiceOver is sent back to the control that opened a dialog; TalkBack is left to its own way', () => {
  const opener = { isConnected: true };
  notePressed({ currentTarget: opener } as unknown as GestureResponderEvent);
  const dialog = (open: boolean) => <Dialog open={open} icon={WifiOff} title="Sure?" onClose={() => {}} />;
  render(dialog(true));
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  screen.rerender(dialog(false));
  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toEqual(
    Platform.OS === 'ios' ? [[opener, 'focus']] : [],
  );
});

test('a tab has a role that the phone can speak', () => {
  render(<Segments options={[{ value: 'all', label: 'All' }]} value="all" onChange={() => {}} />);
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(role, { name: 'All', selected: true })).toBeOnTheScreen();
});
