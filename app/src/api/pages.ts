import type { Page } from '@staff-messaging/contract/common';
import { limits } from '@staff-messaging/contract/limits';
import type { Http } from './http';

/** Every item of a list that is known to be small. */
export async function getWholeList<Item>(http: Http, path: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await http.get(path, { ...params, limit: limits.pageItems, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
