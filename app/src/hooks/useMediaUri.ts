import { skipToken, useQuery } from '@tanstack/react-query';
import { useWorkspaceSession } from '../auth/contexts';
import type { ThreadRow } from '../state/thread-rows';

export interface MediaUri {
  uri: string | undefined;
  loading: boolean;
  error: unknown;
  reload(): void;
}

/** A local URI for a row's media: its first file while it waits to be sent, and then a cached download. */
export function useMediaUri(
  { conversationId, attachment, pending }: ThreadRow,
  rendition?: 'preview',
): MediaUri {
  const { media, session } = useWorkspaceSession();
  const path = pending?.media?.files[0]?.path;
  const local = path ? (): Promise<string> => session.files.uri(path) : skipToken;
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['mediaUri', conversationId, attachment?.id ?? path, rendition],
    queryFn: attachment ? (): Promise<string> => media.uri(conversationId, attachment, rendition) : local,
    // The file can be dropped while no bubble shows it.
    gcTime: 0,
  });
  return { uri: data, loading: isLoading, error, reload: () => void refetch() };
}
