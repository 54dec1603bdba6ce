import type { VisitorMessage } from '@staff-messaging/contract/web-chat';
import { randomId, type Link } from './link';
import type { Shelf } from './shelf';

export interface Unsent extends VisitorMessage {
  order: number;
}

/** A message stays on the shelf until the thread shows it. Each has its own entry, so tabs can't overwrite one another. */
export class Outbox {
  private readonly answered = new Map<string, 'taken' | 'refused'>();
  private sending = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly link: Link,
    private readonly onChange: () => void,
  ) {}

  get items(): Unsent[] {
    const stored = this.shelf.startingWith('unsent/').map((json) => JSON.parse(json) as Unsent);
    return stored.sort((a, b) => a.order - b.order);
  }

  isRefused({ clientId }: Unsent): boolean {
    return this.answered.get(clientId) === 'refused';
  }

  add(text: string, name: string): void {
    const item: Unsent = { clientId: randomId(), text, name, order: (this.items.at(-1)?.order ?? 0) + 1 };
    this.shelf.set(`unsent/${item.clientId}`, JSON.stringify(item));
    void this.send();
  }

  remove(clientId: string): void {
    this.shelf.set(`unsent/${clientId}`, '');
  }

  /** One at a time, so that they arrive in the order written. */
  async send(): Promise<void> {
    this.onChange();
    if (this.sending) return;
    this.sending = true;
    for (let next; (next = this.items.find(({ clientId }) => !this.answered.has(clientId)));) {
      this.answered.set(
        next.clientId,
        (await this.link.request(() => '/messages', next)) ? 'taken' : 'refused',
      );
      this.onChange();
    }
    this.sending = false;
  }
}
