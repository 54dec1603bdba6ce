import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nManager, Linking, Platform } from 'react-native';
import { FRAME_MS, framesOf, hardware } from '../../../test/voice/audio-hardware';
import { dana, VoicePhone, wait } from '../../../test/voice/voice-phone';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect: () => void) => require('react').useEffect(effect, [effect]),
}));

// Loaded only now, after the fake hardware has taken expo-audio's place.
const { UserSessionContext, WorkspaceSessionContext } = require('../../auth/contexts');
const { RecordButton } = require('./RecordButton');
const { VoiceBubble } = require('./VoiceBubble');
const { VoiceComposer } = require('./VoiceComposer');
VoicePhone.load = () => require('../../state/voice/voice');

let phone: VoicePhone;
let workspace: object;
beforeEach(async () => {
  phone = await VoicePhone.open();
  I18nManager.isRTL = false;
  workspace = { ...dana, session: phone.session, media: { uri: async () => 'file:///note.m4a' } };
});

const pass = (ms: number) => act(() => wait(ms));
const wrapper = ({ children }) => (
  <UserSessionContext value={phone.session}>
    <WorkspaceSessionContext value={workspace}>{children}</WorkspaceSessionContext>
  </UserSessionContext>
);
const composer = (windowClosed = false) => (
  <VoiceComposer conversationId={dana.conversationId} windowClosed={windowClosed}>
    <RecordButton conversationId={dana.conversationId} />
  </VoiceComposer>
);
const microphone = () => screen.getByLabelText('Record a voice note', { includeHiddenElements: true });
const touch = (name: string, pageX = 0, pageY = 0) =>
  act(() => void microphone().props[`onResponder${name}`]({ nativeEvent: { pageX, pageY } }));
const activate = () =>
  fireEvent(microphone(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

test.each([
  ['left to right', false, -100],
  ['right to left', true, 100],
])('%s, sliding towards the start cancels and the other way still sends', async (_, isRTL, towardsStart) => {
  I18nManager.isRTL = isRTL;
  render(composer(), { wrapper });
  for (const dx of [-towardsStart, towardsStart]) {
    touch('Grant');
    await pass(2000);
    touch('Move', dx);
    touch('Release');
    await pass(0);
  }
  expect(phone.queued).toHaveLength(1);
  expect(screen.getByText('Voice note deleted')).toBeOnTheScreen();
});

test('a touch that the system takes away leaves a draft with play, send and delete', async () => {
  render(composer(), { wrapper });
  touch('Grant');
  await pass(20_000);
  touch('Terminate');
  await pass(0);
  expect(screen.getByText('0:20')).toBeOnTheScreen();
  for (const name of ['Play', 'Send', 'Delete'])
    expect(screen.getByLabelText(`${name} voice note`)).toBeEnabled();
  expect(phone.queued).toEqual([]);
});

test('a screen reader starts locked, and a reply window that closes keeps the note but cannot send it', async () => {
  render(composer(), { wrapper });
  activate();
  await pass(2000);
  expect(screen.getByText('Recording hands-free')).toBeOnTheScreen();
  screen.rerender(composer(true));
  await pass(0);
  expect(hardware.microphoneOn()).toBe(false);
  expect(screen.getByText('Kept until the customer writes again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send voice note')).toBeDisabled();
});

test('a refused microphone is explained, with a way to the system settings', async () => {
  const opened =
    Platform.OS === 'ios'
      ? jest.spyOn(Linking, 'openSettings').mockResolvedValue()
      : require('expo-intent-launcher').startActivityAsync;
  hardware.permission = 'denied';
  render(composer(), { wrapper });
  activate();
  await pass(0);
  fireEvent.press(screen.getByText('Open settings'));
  expect(opened).toHaveBeenCalledTimes(1);
});

test('a playing note renders no other bubble', async () => {
  hardware.disk.set('file:///note.m4a', framesOf(Array(Math.ceil(9000 / FRAME_MS)).fill(0)));
  const rendered = jest.fn();
  const rows = ['playing', 'other'].map((clientId) => {
    const message = {
      clientId,
      direction: 'in',
      status: 'delivered',
      at: 0,
      attachment: { durationMs: 9000 },
    };
    return (
      <Profiler key={clientId} id={clientId} onRender={(id) => rendered(id)}>
        <VoiceBubble row={{ ...message, message }} />
      </Profiler>
    );
  });
  render(<>{rows}</>, { wrapper });
  rendered.mockClear();
  fireEvent.press(screen.getAllByLabelText('Play voice note')[0]);
  await pass(3000);
  expect(screen.getByText('0:03 / 0:09')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Not played yet')).toHaveLength(1);
  expect(rendered).not.toHaveBeenCalledWith('other');
});
