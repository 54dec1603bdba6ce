import type { Conversation, InboxFilter } from '@staff-messaging/contract/conversations';
import { notifyManager, QueryObserver } from '@tanstack/react-query';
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
    for (const filter of TABS)
      new QueryObserver(workspace.queryClient, { queryKey: inboxKey(filter) }).subscribe(() => undefined);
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
    const { queryClient, inbox, signal } = this.workspace;
    const header = new QueryObserver<Conversation | null>(queryClient, {
      queryKey: conversationKey(id),
      initialData: () => inbox.find(id),
      initialDataUpdatedAt: 0,
    });
    const thread = new QueryObserver(queryClient, { queryKey: threadKey(id) });
    // As `useThread` does at each render: a conversation that was taken away may be given back.
    const render = notifyManager.batchCalls(() => {
      if (!signal.aborted && thread.hasListeners())
        thread.setOptions({ queryKey: threadKey(id), enabled: header.getCurrentResult().data !== null });
    });
    this.leave = [header.subscribe(render), thread.subscribe(() => undefined)];
  }
}
