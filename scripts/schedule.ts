/** Runs each task after those that it needs, `width` at a time, earlier ones first. */
export async function runInOrder<Task extends { name: string; needs?: string[] }>(
  tasks: Task[],
  width: number,
  run: (task: Task) => Promise<void>,
): Promise<void> {
  const waiting = new Set(tasks);
  const running = new Set<Promise<void>>();
  const done = new Set<string>();
  while (done.size < tasks.length) {
    const next = [...waiting].find(({ needs = [] }) => needs.every((name) => done.has(name)));
    if (!next || running.size >= width) {
      await Promise.race(running);
      continue;
    }
    waiting.delete(next);
    const work = run(next).then(() => {
      done.add(next.name);
      running.delete(work);
    });
    running.add(work);
  }
}
