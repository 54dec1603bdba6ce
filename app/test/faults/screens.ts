import type { Conversation, InboxFilter } from '@staff-messaging/contract/conversations';
import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import { contactBookOf, type ContactBook } from '../../src/state/contacts/contact-book';
import type { InboxList } from '../../src/state/inbox-list';
import { conversationKey, inboxKey, threadKey } from '../../src/state/queries';
import type { WorkspaceSession } from '../../src/state/sessions';

export const TABS: InboxFilter[] = [{ tab: 'all' }, { tab: 'mine' }, { tab: 'all', status: 'open' }];

/** Holds open what the app's screens do: some inbox lists, the contact book and one conversation. */
export class Screens {
  readonly book: ContactBook;
  openId: string | null = null;
  private leave: (() => void)[] = [];

  constructor(readonly workspace: WorkspaceSession) {
    this.book = contactBookOf(workspace);
    for (const filter of TABS) this.watch(inboxKey(filter));
  }

  list(filter: InboxFilter = { tab: 'all' }): InboxList | undefined {
    return this.workspace.queryClient.getQueryData(inboxKey(filter));
  }

  get conversation(): Conversation | undefined {
    return this.openId ? this.workspace.inbox.find(this.openId) : undefined;
  }

  open(id: string): void {
    this.leave.forEach((stop) => stop());
    this.openId = id;
    this.leave = [this.watch(conversationKey(id)), this.watch(threadKey(id))];
  }

  private watch(queryKey: QueryKey): () => void {
    return new QueryObserver(this.workspace.queryClient, { queryKey }).subscribe(() => undefined);
  }
}
