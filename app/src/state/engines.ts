import type { Device } from '../lib/device';
import { createConnection, type Connection } from './connection';
import { keepPlace, type KeptPlace } from './kept-place';
import { createSignIn, type SignIn } from './sign-in';

export interface Engines {
  device: Device;
  connection: Connection;
  signIn: SignIn;
  place: KeptPlace;
  /** Closes every socket and timer, leaving what is stored as it is. */
  stop(): void;
}

export function startEngines(device: Device): Engines {
  const lifetime = new AbortController();
  const connection = createConnection(device, lifetime.signal);
  const signIn = createSignIn(device, connection, lifetime.signal);
  const place = keepPlace(device.storage, signIn);
  void signIn.restore();
  return { device, connection, signIn, place, stop: () => lifetime.abort() };
}
