import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { withRealServer } from '../../../test/phones';
import { EnginesContext, UserSessionContext, WorkspaceSessionContext } from '../../auth/contexts';
import { i18n } from '../../i18n';
import { ContactImportScreen } from './ContactImportScreen';

jest.mock('../../native/address-book', () => ({
  hasAddressBook: true,
  readAddressBook: async () => [
    { id: '1', name: 'Dana Fox', company: null, phones: ['+15550100'], emails: [] },
  ],
}));

const Stack = createNativeStackNavigator();
const lab = withRealServer();
const patiently = { timeout: 20_000 };
const Home = () => null;

test('Android’s Back undoes one step of an import before it leaves', async () => {
  const workspace = await lab.bed.createWorkspace({ members: { omar: 'support' } });
  const phone = await lab.phoneOf(workspace.members.omar);
  render(
    <EnginesContext value={phone.engines}>
      <UserSessionContext value={phone.session}>
        <WorkspaceSessionContext value={phone.workspace}>
          <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Home' }, { name: 'Import' }] }}>
            <Stack.Navigator>
              <Stack.Screen name="Home" component={Home} />
              <Stack.Screen name="Import" component={ContactImportScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </WorkspaceSessionContext>
      </UserSessionContext>
    </EnginesContext>,
  );
  const back = () =>
    Platform.OS === 'android'
      ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
      : userEvent.press(screen.getByRole('button', { name: 'Back' }));
  const addressBook = i18n.t('contactImport.addressBook.title');

  await userEvent.press(await screen.findByText(addressBook, {}, patiently));
  await screen.findByText('Dana Fox', {}, patiently);
  await back();
  expect(screen.queryByText('Dana Fox')).toBeNull();
  expect(screen.getByText(addressBook)).toBeOnTheScreen();
  await back();
  expect(screen.queryByText(addressBook)).toBeNull();
});
