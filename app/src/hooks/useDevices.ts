import type { SignedInDevice } from '@staff-messaging/contract/auth';
import { useQuery } from '@tanstack/react-query';
import { listDevices, signDeviceOut } from '../api/devices';
import { failureCode } from '../api/failure';
import { useUserSession } from '../auth/contexts';

export interface DevicesView {
  /** This device first. */
  devices: SignedInDevice[] | undefined;
  error: string | null;
  reload(): void;
  signOut(deviceId: string): Promise<void>;
}

export function useDevices(visible: boolean): DevicesView {
  const { http } = useUserSession();
  // No event announces a new sign-in, so the list is fetched each time that it comes into view.
  const { data, error, refetch } = useQuery({
    queryKey: ['devices'],
    queryFn: async () => (await listDevices(http)).sort((one, other) => +other.current - +one.current),
    enabled: visible,
    staleTime: 0,
  });
  return {
    devices: data,
    error: error && failureCode(error),
    reload: () => void refetch(),
    async signOut(deviceId) {
      await signDeviceOut(http, deviceId).catch((failure: unknown) => {
        if (failureCode(failure) !== 'not_found') throw failure;
      });
      await refetch();
    },
  };
}
