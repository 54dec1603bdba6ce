import { QueryClient } from '@tanstack/react-query';
import { Hardware } from '../../test/memory-device';
import { inboxKey, threadKey } from './queries';
import { mirrorQueries } from './stored-queries';

async function launch(hardware) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { storage, foreground } = hardware.device('');
  await mirrorQueries(client, storage, foreground, new AbortController().signal);
  return client;
}

const messages = (...seqs) => seqs.map((seq) => ({ seq }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('only listed queries outlive the app: the newest threads, without gaps, all due a refetch', async () => {
  const hardware = new Hardware();
  const before = await launch(hardware);
  before.setQueryData(inboxKey({ tab: 'mine' }), { items: [{ id: 'row' }], more: null });
  before.setQueryData(inboxKey({ tab: 'all', q: 'searched words' }), { items: [], more: null });
  before.setQueryData(['devices'], ['unlisted']);
  for (let thread = 0; thread < 70; thread += 1) {
    before.setQueryData(threadKey(`c${thread}`), messages(1, 2, 4, 5));
    await jest.advanceTimersByTimeAsync(1000);
  }
  hardware.values.set('query/damaged', '{"queryKey":');

  const after = await launch(hardware);
  expect(hardware.dump()).not.toMatch(/searched words|unlisted/);
  expect(after.getQueryData(inboxKey({ tab: 'mine' })).items).toEqual([{ id: 'row' }]);
  expect(after.getQueriesData({ queryKey: ['thread'] })).toHaveLength(60);
  expect(after.getQueryData(threadKey('c9'))).toBeUndefined();
  expect(after.getQueryState(threadKey('c69'))).toMatchObject({ data: messages(4, 5), dataUpdatedAt: 0 });
});
