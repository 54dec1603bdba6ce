import { Glide } from './glide';

/** What each step means to the list, with repeats counted. */
function paces(steps, msApart = 16) {
  const glide = new Glide();
  const runs = [];
  let offset = 0;
  steps.forEach((step, n) => {
    if (step === 'touch') return glide.interrupt();
    const pace = glide.follow((offset += step), n * msApart);
    if (runs.at(-1)?.[0] === pace) runs.at(-1)[1]++;
    else runs.push([pace, 1]);
  });
  return runs.map((run) => run.join(' ')).join(', ');
}

const times = (count, step) => Array(count).fill(step);

test('a steady scroll is told in strides, once it has settled', () => {
  expect(paces(times(45, 20))).toBe('settling 5, held 19, stride 1, held 19, stride 1');
});

test('a fling and a jump are told at once', () => {
  expect(paces(times(13, 100))).toBe('settling 5, held 3, rush 1, held 3, rush 1');
  expect(paces([...times(100, 1), 600])).toBe('settling 5, held 95, rush 1');
});

test('a turn or a new touch has to settle again', () => {
  expect(paces([...times(12, 20), ...times(11, -20)])).toBe('settling 5, held 7, settling 5, held 6');
  expect(paces([...times(12, 20), 'touch', 20])).toBe('settling 5, held 7, settling 1');
});

test('single steps, as of an arrow key, are all told', () => {
  expect(paces(times(30, 40), 200)).toBe('settling 30');
});
