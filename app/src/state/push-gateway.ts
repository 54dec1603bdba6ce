import type { PushNotice } from '@staff-messaging/contract/events';
import { deletePushRegistration, putPushRegistration } from '../api/devices';
import type { Http } from '../api/http';
import type { Device } from '../lib/device';
import { takingTurns } from '../lib/in-turn';
import { bestEffort } from '../lib/lifetime';
import type { Live } from './live';

export interface PushGateway {
  /** Message notifications follow this workspace from now on. */
  register(workspaceId: string): Promise<void>;
  unregister(): Promise<void>;
  onReceive(handler: (notice: PushNotice) => void): () => void;
}

interface PushParts {
  device: Device;
  http: Http;
  live: Live;
  pushHandle: string;
  locale(): string;
}

/**
 * Notices come over the app's own socket, with no vendor between. A registration that fails is tried
 * again at each sync, and every launch registers afresh.
 */
export function createLocalPushGateway({ device, http, live, pushHandle, locale }: PushParts): PushGateway {
  const inTurn = takingTurns();
  let wanted: string | null = null;
  let told: string | null | undefined = null;

  function tellServer(): Promise<void> {
    return inTurn(async () => {
      const workspaceId = wanted;
      if (told === workspaceId) return;
      // Until the answer comes, the server may hold either.
      told = undefined;
      const { platform } = device.label;
      if (workspaceId)
        await putPushRegistration(http, { workspaceId, platform, pushHandle, locale: locale() });
      else await deletePushRegistration(http);
      told = workspaceId;
    });
  }

  function want(workspaceId: string | null): Promise<void> {
    wanted = workspaceId;
    told = undefined;
    return tellServer();
  }

  live.onSync(() => bestEffort(tellServer()));

  return { register: want, unregister: () => want(null), onReceive: (handler) => live.on('push', handler) };
}
