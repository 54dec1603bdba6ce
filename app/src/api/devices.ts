import type { PushRegistration, SignedInDevice } from '@staff-messaging/contract/auth';
import type { Http } from './http';
import { getWholeList } from './pages';

export function listDevices(http: Http): Promise<SignedInDevice[]> {
  return getWholeList(http, '/devices');
}

export function signDeviceOut(http: Http, deviceId: string): Promise<void> {
  return http.delete(`/devices/${deviceId}`);
}

export function putPushRegistration(http: Http, registration: PushRegistration): Promise<void> {
  return http.put('/devices/current/push', registration);
}

export function deletePushRegistration(http: Http): Promise<void> {
  return http.delete('/devices/current/push');
}
