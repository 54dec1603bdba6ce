import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { dataUri, Hardware } from '../../../test/memory-device';
import { EnginesContext, UserSessionContext, WorkspaceSessionContext } from '../../auth/contexts';
import * as links from '../../lib/links';
import { callsOf } from '../../state/calls/calls';
import { createConnection } from '../../state/connection';
import { inboxKey, threadKey } from '../../state/queries';
import { openUserSession } from '../../state/user-session';
import { voiceOf } from '../../state/voice/voice';
import { openWorkspace } from '../../state/workspace-session';
import { toast } from '../../ui/Toast';
import { ConversationsScreen } from './ConversationsScreen';
import { ThreadScreen } from './ThreadScreen';

jest.mock('expo-audio', () => require('../../../test/voice/audio-hardware').expoAudio);

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('../../native/attachments/temporary', () => ({ pickedSize: () => 6, releasePicked() {} }));
jest.mock('../../ui/Toast', () => ({ ...jest.requireActual('../../ui/Toast'), toast: jest.fn() }));

const Stack = createNativeStackNavigator();
const patiently = { timeout: 20_000 };
const HOUR = 3_600_000;
const ago = (ms: number) => new Date(Date.now() - ms).toISOString();
const workspaceId = randomUUID();
const user = { id: randomUUID(), displayName: 'Maya', email: 'maya@example.com', availability: 'online' };
const membership = {
  workspaceId,
  workspace: { id: workspaceId, name: 'Harbour' },
  role: 'agent',
  teamIds: [],
  unreadCount: 0,
};

function chat(name: string | null, wroteAt: string, messages: object[]) {
  const id = randomUUID();
  const thread = messages.map((fields, place) => ({
    id: randomUUID(),
    clientId: randomUUID(),
    conversationId: id,
    seq: place + 1,
    rev: 1,
    type: 'text',
    direction: 'in',
    status: 'delivered',
    senderUserId: null,
    senderName: null,
    createdAt: wroteAt,
    ...fields,
  }));
  const conversation = {
    id,
    workspaceId,
    rev: 1,
    channelType: 'external_chat',
    address: '+447700900123',
    contact: name && { id: randomUUID(), name, phones: [] },
    status: 'open',
    assigneeId: null,
    teamId: null,
    labelIds: [],
    unreadCount: 0,
    lastMessageAt: wroteAt,
    lastInboundAt: wroteAt,
    lastMessage: thread.at(-1),
  };
  return { conversation, thread };
}

let lifetime: AbortController;
let session: Awaited<ReturnType<typeof openUserSession>>;
afterEach(() => lifetime.abort());

/** The app's real screens and engines, on a phone in airplane mode that has these conversations cached. */
async function openOffline(...chats: ReturnType<typeof chat>[]) {
  const { signal } = (lifetime = new AbortController());
  setMaxListeners(0, signal);
  const hardware = new Hardware();
  hardware.network.setState(false);
  const device = hardware.device('http://127.0.0.1');
  const connection = createConnection(device, signal);
  session = await openUserSession({
    device,
    connection,
    user,
    signal,
    wiped: signal,
    signInId: randomUUID(),
  });
  const workspace = openWorkspace(session, () => membership, signal);
  session.workspaces.store.setState({ memberships: [membership], current: workspace });
  const { queryClient } = workspace;
  queryClient.setQueryData(inboxKey({ tab: 'all' }), {
    items: chats.map(({ conversation }) => conversation),
    more: null,
  });
  for (const { conversation, thread } of chats) queryClient.setQueryData(threadKey(conversation.id), thread);
  render(
    <EnginesContext value={{ device, connection }}>
      <UserSessionContext value={session}>
        <WorkspaceSessionContext value={workspace}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer>
              <Stack.Navigator>
                <Stack.Screen name="Inbox" component={ConversationsScreen} />
                <Stack.Screen name="Conversation" component={ThreadScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </QueryClientProvider>
        </WorkspaceSessionContext>
      </UserSessionContext>
    </EnginesContext>,
  );
  return hardware;
}

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));

test('typing renders no message, and Send shows its bubble with no network', async () => {
  await openOffline(chat('Dana Fox', ago(HOUR), [{ body: 'Hello?' }, { body: 'Anyone?' }]));
  // Every render of a message's text looks for its links.
  const rendered = jest.spyOn(links, 'splitLinks');
  await press(/^Dana Fox/);
  await screen.findByText('Hello?');
  expect(rendered).toHaveBeenCalledWith('Hello?');

  rendered.mockClear();
  await userEvent.type(screen.getByLabelText('Message'), 'On my way');
  expect(rendered).not.toHaveBeenCalled();

  await press('Send');
  await screen.findByRole('img', { name: 'Queued' });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(new Set(rendered.mock.calls.flat())).toEqual(new Set(['On my way']));
});

test('a text that is too long, or that the phone cannot store, stays in the composer', async () => {
  const hardware = await openOffline(chat('Dana Fox', ago(HOUR), [{ body: 'Hello?' }]));
  await press(/^Dana Fox/);
  const write = (text: string) =>
    act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));
  await write('a'.repeat(4097));
  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await write('Keep this');
  hardware.diskFull = true;
  await press('Send');
  await screen.findByDisplayValue('Keep this');
  expect(screen.queryByRole('img', { name: 'Queued' })).toBeNull();
});

test('a deleted contact, a deleted colleague and a closed window are each named', async () => {
  await openOffline(chat(null, ago(25 * HOUR), [{ body: 'Hello?' }, { body: 'Hi!', direction: 'out' }]));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await press(/^Unknown contact/);
  expect(await screen.findByText('Former member')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a template' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('the camera asks first, iOS is asked for JPEG and H.264, and a HEIC that comes anyway is refused', async () => {
  const hardware = await openOffline(chat('Dana Fox', ago(HOUR), [{ body: 'Hello?' }]));
  await press(/^Dana Fox/);
  const attach = (source: string) => press('Attach').then(() => press(source));
  const told = (title: RegExp) =>
    waitFor(
      () =>
        expect(toast).toHaveBeenLastCalledWith(
          expect.objectContaining({ title: expect.stringMatching(title) }),
        ),
      patiently,
    );
  const photo = {
    type: 'image',
    uri: dataUri(Buffer.from('pixels')),
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  };

  requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  await attach('Take a photo');
  await told(/^Allow the camera/);
  expect(launchCameraAsync).not.toHaveBeenCalled();

  launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...photo, mimeType: 'image/heic' }] });
  await attach('Gallery');
  await told(/^HEIC/);

  launchCameraAsync.mockResolvedValue({ assets: [photo] });
  await attach('Take a photo');
  await userEvent.type(await screen.findByLabelText('Caption', {}, patiently), 'The shelf');
  await waitFor(() => expect(hardware.dump()).toMatch(/draft.*The shelf/), patiently);
  for (const picker of [launchCameraAsync, launchImageLibraryAsync]) {
    const widelyReadable = {
      preferredAssetRepresentationMode: 'compatible',
      videoExportPreset: VideoExportPreset.H264_1280x720,
    };
    expect(picker.mock.lastCall[0]).toMatchObject(widelyReadable);
  }
  await userEvent.press(screen.getAllByRole('button', { name: 'Send' })[0]);
  await screen.findByRole('button', { name: 'View photo' }, patiently);
  expect([...hardware.files.values()].map(String)).toEqual(['pixels']);
  expect(screen.getByText('The shelf')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a video opens only once the microphone is free, and gives way to a call', async () => {
  const attachment = { id: randomUUID(), mime: 'video/mp4', fileName: 'a.mp4', sizeBytes: 6 };
  await openOffline(chat('Dana Fox', ago(HOUR), [{ type: 'video', body: null, attachment }]));
  await press(/^Dana Fox/);
  const calls = callsOf(session).store;
  const viewer = () => screen.queryByRole('heading', { name: 'Video' });
  let freeMicrophone = () => {};
  jest.spyOn(voiceOf(session), 'silence').mockReturnValueOnce(new Promise((free) => (freeMicrophone = free)));

  await press('Play video');
  expect(viewer()).toBeNull();
  await act(async () => freeMicrophone());
  expect(viewer()).toBeOnTheScreen();

  await act(async () => calls.setState({ ringing: [{ id: 'ringing' }] }));
  expect(viewer()).toBeNull();
  await press('Play video');
  await waitFor(() => expect(calls.getState().notice).toEqual({ kind: 'inCall' }), patiently);
  expect(viewer()).toBeNull();
  await act(async () => calls.setState({ ringing: [] }));
});
