import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ApiError } from '../errors';

/** OWASP's first choice for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** Half of libuv's threads, so that files and DNS are still served during a rush. */
const AT_ONCE = 2;
const MOST_WAITING = 500;

const turns = pLimit(AT_ONCE);
let decoy: Promise<string> | undefined;

/** Keyboards differ in how they compose the same accented letter. */
function composed(password: string): string {
  return password.normalize('NFKC');
}

export function inHashingTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (turns.pendingCount >= MOST_WAITING)
    throw new ApiError('unavailable', 'Too many people are signing in at once.', { retryAfterSec: 5 });
  return turns(work);
}

export function hashPassword(password: string): Promise<string> {
  return inHashingTurn(() => hash(composed(password), COST));
}

/** Takes as long without a stored hash as with one. Call it in a hashing turn. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  const unguessable = await (decoy ??= hash(randomUUID(), COST));
  return verify(stored ?? unguessable, composed(password));
}
