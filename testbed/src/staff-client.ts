import { randomUUID } from 'node:crypto';
import type { Attachment, AttachmentKind } from '@staff-messaging/contract/attachments';
import type { SignedIn } from '@staff-messaging/contract/auth';
import type { Page } from '@staff-messaging/contract/common';
import type {
  Conversation,
  ConversationChange,
  InboxFilter,
  InboxItem,
} from '@staff-messaging/contract/conversations';
import type { Label, LabelFields } from '@staff-messaging/contract/labels';
import { limits } from '@staff-messaging/contract/limits';
import type { Message } from '@staff-messaging/contract/messages';
import { ApiClient, type FilePart } from './api-client';

/** Shorter than an access token's life, so that a long benchmark never meets a 401. */
const SIGN_IN_AGAIN_MS = 4 * 60_000;

export interface Credentials {
  email: string;
  password: string;
}

/** A member of staff in one workspace, on a sign-in of their own that is made at the first request. */
export class StaffClient extends ApiClient {
  readonly accessToken: () => Promise<string>;

  constructor(
    serverUrl: string,
    { email, password }: Credentials,
    readonly workspaceId: string,
  ) {
    let latest: { signIn: Promise<SignedIn>; atMs: number } | undefined;
    const accessToken = async (): Promise<string> => {
      if (!latest || Date.now() - latest.atMs > SIGN_IN_AGAIN_MS) {
        latest = {
          signIn: new ApiClient(serverUrl).post('/auth/login', { email, password }),
          atMs: Date.now(),
        };
      }
      return (await latest.signIn).accessToken;
    };
    super(serverUrl, accessToken);
    this.accessToken = accessToken;
  }

  /** The newest hundred. */
  async inbox(filter: Partial<InboxFilter> = {}): Promise<InboxItem[]> {
    const query = { workspaceId: this.workspaceId, limit: limits.pageItems, ...filter };
    return (await this.get<Page<InboxItem>>('/conversations', query)).items;
  }

  async conversationWith(address: string): Promise<Conversation> {
    const found = (await this.inbox()).find((conversation) => conversation.address === address);
    if (!found) throw new Error(`No conversation with ${address} is in this person's inbox`);
    return found;
  }

  /** The newest hundred, newest first. */
  async thread(conversationId: string): Promise<Message[]> {
    const path = `/conversations/${conversationId}/messages`;
    return (await this.get<Page<Message>>(path, { limit: limits.pageItems })).items;
  }

  reply(conversationId: string, body: string): Promise<Message> {
    return this.post('/messages', { conversationId, clientId: randomUUID(), type: 'text', body });
  }

  async replyWithMedia(conversationId: string, kind: AttachmentKind, ...parts: FilePart[]): Promise<Message> {
    const { id } = await this.postFiles<Attachment>(
      '/attachments',
      { workspaceId: this.workspaceId, kind },
      parts,
    );
    return this.post('/messages', { conversationId, clientId: randomUUID(), type: kind, attachmentId: id });
  }

  changeConversation(conversationId: string, change: ConversationChange): Promise<Conversation> {
    return this.patch(`/conversations/${conversationId}`, change);
  }

  async markRead(conversationId: string): Promise<void> {
    await this.post(`/conversations/${conversationId}/read`);
  }

  createLabel(fields: LabelFields): Promise<Label> {
    return this.post('/labels', { workspaceId: this.workspaceId, ...fields });
  }
}
