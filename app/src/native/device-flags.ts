import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceFlag } from '../lib/device';
import { bestEffort } from '../lib/lifetime';

const asFlag = (store: StoreApi<boolean>): DeviceFlag => ({
  get: store.getState,
  subscribe: store.subscribe,
});

export function watchForeground(): DeviceFlag {
  const store = createStore<boolean>(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => store.setState(state !== 'background'));
  return asFlag(store);
}

export function watchNetwork(): DeviceFlag {
  const store = createStore<boolean>(() => true);
  // Not `isInternetReachable`: the company's server may be on a network with no way out.
  // Nor `isConnected`, which on Android is false for a kind that the library can't name, such as satellite.
  const take = ({ type }: NetworkState): void => store.setState(type !== NetworkStateType.NONE);
  const read = (): void => bestEffort(getNetworkStateAsync().then(take));
  addNetworkStateListener(take);
  // A suspended app hears of no changes.
  AppState.addEventListener('change', read);
  read();
  return asFlag(store);
}
