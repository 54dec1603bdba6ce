import type { Context } from '../context';

type Work = (ctx: Context, workspaceId: string, ids: string[]) => Promise<void>;

/** Puts `work` off for a moment and gathers a workspace's ids meanwhile, so that a burst costs one run. */
export function gathered(afterMs: number, work: Work): (...call: Parameters<Work>) => void {
  const waiting = new Map<string, Set<string>>();
  return (ctx, workspaceId, ids): void => {
    const held = waiting.get(workspaceId) ?? new Set<string>();
    for (const id of ids) held.add(id);
    if (waiting.has(workspaceId)) return;
    waiting.set(workspaceId, held);
    setTimeout(() => {
      waiting.delete(workspaceId);
      work(ctx, workspaceId, [...held]).catch((err: unknown) =>
        ctx.log.warn({ err }, 'could not send an event'),
      );
    }, afterMs).unref();
  };
}
