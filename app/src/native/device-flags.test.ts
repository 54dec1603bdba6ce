import { addNetworkStateListener } from 'expo-network';
import { watchNetwork } from './device-flags';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
}));

test('any kind of network is worth trying, and only none counts as offline', () => {
  const network = watchNetwork();
  const [report] = jest.mocked(addNetworkStateListener).mock.lastCall;
  report({ type: 'NONE', isConnected: false });
  expect(network.get()).toBe(false);
  report({ type: 'UNKNOWN', isConnected: false, isInternetReachable: false });
  expect(network.get()).toBe(true);
});
