/** For when a browser denies a framed page its storage. The chat then lasts as long as the page. */
const inMemory = new Map<string, string>();

/** What one chat keeps in this browser. */
export class Shelf {
  constructor(private readonly chatId: string) {}

  get(name: string): string | undefined {
    return this.startingWith(name)[0];
  }

  startingWith(start: string): string[] {
    let stored: [string, string][] = [];
    try {
      stored = Object.entries<string>(localStorage);
    } catch {
      // `inMemory` has it all.
    }
    return [...new Map([...stored, ...inMemory])]
      .filter(([key]) => key.startsWith(this.keyOf(start)))
      .map(([, value]) => value);
  }

  /** An empty value removes it. */
  set(name: string, value: string): void {
    const key = this.keyOf(name);
    inMemory.delete(key);
    try {
      if (value) localStorage.setItem(key, value);
      else localStorage.removeItem(key);
    } catch {
      if (value) inMemory.set(key, value);
    }
  }

  private keyOf(name: string): string {
    return `staff-messaging-chat/${this.chatId}/${name}`;
  }
}
