import type { Device } from '../lib/device';
import { createConnection, type Connection } from './connection';
import { createSignIn, type SignIn } from './sign-in';

export interface Engines {
  device: Device;
  connection: Connection;
  signIn: SignIn;
  /** Closes every socket and timer, leaving what is stored as it is. */
  stop(): void;
}

export function startEngines(device: Device): Engines {
  const lifetime = new AbortController();
  const connection = createConnection(device, lifetime.signal);
  const signIn = createSignIn(device, connection, lifetime.signal);
  void signIn.restore();
  return { device, connection, signIn, stop: () => lifetime.abort() };
}
