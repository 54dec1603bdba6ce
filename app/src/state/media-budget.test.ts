import { Hardware } from '../../test/memory-device';
import { createMediaBudget } from './media-budget';

const MB = 2 ** 20;

test('the files least lately used go once the cache is over its limit, also after a restart', async () => {
  const hardware = new Hardware();
  let budget = createMediaBudget(hardware.device(''), 'media');
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1));
  async function open(path, megabytes) {
    hardware.files.set(`media/${path}`, Buffer.from(path));
    await budget.use(`media/${path}`, megabytes * MB);
    return [...hardware.files.values()].map(String).sort();
  }

  await open('ana/first', 100);
  await open('ben/second', 100);
  expect(await open('ana/first', 100)).toEqual(['ana/first', 'ben/second']);
  budget = createMediaBudget(hardware.device(''), 'media');
  expect(await open('cy/third', 100)).toEqual(['ana/first', 'cy/third']);

  await budget.forget('media/cy');
  expect([...hardware.values.keys()]).toEqual(['media/ana/first']);
  expect(await open('di/fourth', 100)).toContain('ana/first');
});
