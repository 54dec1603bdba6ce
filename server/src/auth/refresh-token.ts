import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Signer } from '../signer';

/**
 * The secret stays the same through a sign-in, and the database has only its hash, so no token can be made
 * from the database. The seal covers the generation, so no token can be made from an earlier one either.
 */
export interface RefreshToken {
  signInId: string;
  generation: number;
  secret: string;
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashOfSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function writeRefreshToken(signer: Signer, { signInId, generation, secret }: RefreshToken): string {
  const content = `${signInId}.${generation}.${secret}`;
  return `${content}.${signer.digest('refresh', content)}`;
}

/** Null for anything that this server did not write. */
export function readRefreshToken(signer: Signer, text: string): RefreshToken | null {
  const [signInId = '', generation, secret = ''] = text.split('.');
  const token = { signInId, generation: Number(generation), secret };
  const [given, genuine] = [Buffer.from(text), Buffer.from(writeRefreshToken(signer, token))];
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? token : null;
}
