import type { ChatLine, VisitorReceipt } from '@staff-messaging/contract/web-chat';
import type { Link } from './link';
import type { Shelf } from './shelf';

/** Half the life of the links to files. */
const FRESH_MS = 12 * 60 * 60_000;

interface ThreadListener {
  /** A line may come again, with a newer link to its file. */
  onLines: (lines: ChatLine[]) => void;
  onUnread: (count: number) => void;
}

/** Follows the conversation, and tells the server how far the visitor has received and read. */
export class Thread {
  private readonly replies = new Set<number>();
  private readonly reported = { delivered: 0, read: 0 };
  private following = false;
  private inSight = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly link: Link,
    private readonly listener: ThreadListener,
  ) {}

  async follow(): Promise<void> {
    if (this.following || !this.link.isKnown) return;
    this.following = true;
    let [after, fetchedAt] = [0, Date.now()];
    for (;;) {
      if (Date.now() - fetchedAt > FRESH_MS) [after, fetchedAt] = [0, Date.now()];
      // A repeat doesn't wait, so that the page learns at once that the connection is back.
      const page = await this.link.request<{ items: ChatLine[] }>(
        (repeat) => `/messages?after=${after}&wait=${!repeat}`,
      );
      if (!page) break;
      after = page.items.at(-1)?.seq ?? after;
      for (const { seq, direction } of page.items) if (direction === 'out') this.replies.add(seq);
      this.listener.onLines(page.items);
      this.report();
    }
    this.following = false;
  }

  setInSight(inSight: boolean): void {
    this.inSight = inSight;
    this.report();
  }

  private report(): void {
    const replies = [...this.replies];
    const receipt: VisitorReceipt = {
      upTo: replies.at(-1) ?? 0,
      status: this.inSight ? 'read' : 'delivered',
    };
    if (receipt.upTo > Math.max(this.reported[receipt.status], this.reported.read)) {
      this.reported[receipt.status] = receipt.upTo;
      if (this.inSight) this.shelf.set('read', String(receipt.upTo));
      void this.link.request(() => '/receipts', receipt);
    }
    const read = Number(this.shelf.get('read') ?? 0);
    this.listener.onUnread(replies.filter((seq) => seq > read).length);
  }
}
