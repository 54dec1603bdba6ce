import { parseArgs } from 'node:util';
import { z } from 'zod';

const schema = z.object({
  seed: z.coerce.number().int().min(0).default(1),
  messages: z.coerce.number().int().min(1).max(1_000_000).default(10_000),
  db: z.enum(['postgres', 'embedded']).default('embedded'),
  /** How many seconds things may take to come right once the faults stop. */
  patience: z.coerce.number().min(1).default(240),
});
export type Options = z.infer<typeof schema>;

export function readOptions(args: string[]): Options {
  const flags = Object.keys(schema.shape).map((name) => [name, { type: 'string' }] as const);
  const read = schema.safeParse(parseArgs({ args, options: Object.fromEntries(flags) }).values);
  if (read.success) return read.data;
  throw new Error(
    read.error.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`).join('\n'),
  );
}
