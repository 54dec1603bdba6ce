import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { startTestbed } from '@staff-messaging/testbed';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { SimulatedPhone } from '../../../test/simulated-phone';
import { EnginesContext, UserSessionContext, WorkspaceSessionContext } from '../../auth/contexts';
import { contactBookOf } from '../../state/contacts/contact-book';
import { ContactBookScreen } from './ContactBookScreen';
import { ContactEditScreen } from './ContactEditScreen';
import { ContactScreen } from './ContactScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const Stack = createNativeStackNavigator();
const patiently = { timeout: 20_000 };
let bed, phone;
beforeAll(async () => {
  bed = await startTestbed({ DATA_DIR: ':memory:' });
  phone = await SimulatedPhone.open(bed.server.url);
});
afterAll(async () => {
  phone?.close();
  await bed?.close();
});

test('a contact is searched for, added with a pasted number, shown and copied, with a phone’s own components', async () => {
  const { id, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  await members.maya.api.post('/contacts', {
    workspaceId: id,
    name: 'Éric Moreau',
    phones: ['+447700900123'],
  });
  await phone.signIn(members.maya);
  await contactBookOf(phone.workspace).catchUp();
  render(
    <EnginesContext value={phone.engines}>
      <UserSessionContext value={phone.session}>
        <WorkspaceSessionContext value={phone.workspace}>
          <QueryClientProvider client={phone.workspace.queryClient}>
            <NavigationContainer>
              <Stack.Navigator>
                <Stack.Screen name="Contacts" component={ContactBookScreen} />
                <Stack.Screen name="Contact" component={ContactScreen} />
                <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </QueryClientProvider>
        </WorkspaceSessionContext>
      </UserSessionContext>
    </EnginesContext>,
  );
  await screen.findByText('Éric Moreau', {}, patiently);
  fireEvent.changeText(screen.getByLabelText('Search name, phone or e-mail'), 'Dana Fox');
  fireEvent.press(await screen.findByText('Add “Dana Fox”', {}, patiently));
  fireEvent.changeText(screen.getByLabelText('Phone number 1'), '07700 900123');
  expect(await screen.findByText('Open contact', {}, patiently)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Phone number 1'), 'tel:+33 6 12 34 56 78');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Main number', {}, patiently);
  const number = screen.getByRole('button', { name: '+33 6 12 34 56 78' });
  await userEvent.longPress(number);
  fireEvent(number, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await userEvent.longPress(screen.getByRole('heading', { name: 'Dana Fox' }));
  expect(setStringAsync.mock.calls.flat()).toEqual(['+33612345678', '+33612345678', 'Dana Fox']);
}, 180_000);
