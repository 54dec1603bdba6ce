import type { SecretStore } from '../lib/device';
import { keyValue } from './key-value';

// A browser has no keychain. Unlike localStorage, IndexedDB shows a write to the next tab that takes the lock.
export const secrets: SecretStore = {
  get: (key) => keyValue.get(`secret/${key}`),
  set: (key, value) => keyValue.set(`secret/${key}`, value),
  remove: (key) => keyValue.remove([`secret/${key}`]),
};
