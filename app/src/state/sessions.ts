import type { Availability, ProfileChange, User } from '@staff-messaging/contract/users';
import type { Membership } from '@staff-messaging/contract/workspaces';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { AccessTokens, Http } from '../api/http';
import type { Device, FileStore, KeyValueStore } from '../lib/device';
import type { Connection } from './connection';
import type { Drafts } from './drafts';
import type { Inbox } from './inbox';
import type { Live, Subscribe } from './live';
import type { MediaCache } from './media-cache';
import type { Outbox } from './outbox';
import type { PushGateway } from './push-gateway';
import type { Threads } from './threads';

// The two kinds of session refer to each other, so their shapes are declared here, apart from their makers.

/** All that belongs to one signed-in person. */
export interface UserSession {
  userId: string;
  device: Device;
  connection: Connection;
  http: Http;
  tokens: AccessTokens;
  user: StoreApi<User>;
  changeProfile(change: ProfileChange): Promise<void>;
  setAvailability(availability: Availability): Promise<void>;
  /** The person's own things, which survive an expired or revoked sign-in and are wiped by signing out. */
  storage: KeyValueStore;
  files: FileStore;
  live: Live;
  outbox: Outbox;
  drafts: Drafts;
  push: PushGateway;
  workspaces: Workspaces;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

export interface WorkspacesState {
  /** Null until they have been loaded once. */
  memberships: Membership[] | null;
  loadFailure: unknown;
  current: WorkspaceSession | null;
  lastUsedId: string | null;
}

export interface Workspaces {
  store: StoreApi<WorkspacesState>;
  choose(workspaceId: string): void;
  /** The session of any workspace that the person belongs to. Only the current one is kept fresh. */
  get(workspaceId: string): WorkspaceSession | undefined;
  refresh(): Promise<void>;
}

/** All that one person holds of one workspace. A change in what they may see replaces it with an empty one. */
export interface WorkspaceSession {
  workspaceId: string;
  /** Differs between a session and its replacement. */
  key: string;
  session: UserSession;
  http: Http;
  queryClient: QueryClient;
  membership(): Membership;
  inbox: Inbox;
  threads: Threads;
  media: MediaCache;
  /** Dropped when access ends or changes. */
  cache: KeyValueStore;
  cacheFiles: FileStore;
  /** Resolves when the stored queries are in the client. */
  restored: Promise<void>;
  /** Only this workspace's events. */
  on: Subscribe;
  /** After each join of this workspace, which is the time to refetch. */
  onSync(listener: () => void): () => void;
  signal: AbortSignal;
}
