import { createHmac, randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Db } from './db/query';
import { serverKeys } from './db/tables';

/** What is signed for one purpose is worthless for any other. */
export interface Signer {
  sign: (purpose: string, claims: object, seconds: number) => string;
  /** Null for a token that is forged, expired or made for something else. */
  verify: <Claims>(purpose: string, token: string) => Claims | null;
  digest: (purpose: string, text: string) => string;
}

/** The key lives in the database, so that every process on it accepts the others' tokens. */
export async function loadSigner(db: Db): Promise<Signer> {
  const [stored] = await db
    .insert(serverKeys)
    .values({ name: 'signing', secret: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: serverKeys.name, set: { name: 'signing' } })
    .returning();
  if (!stored) throw new Error('The signing key could not be stored.');
  const key = stored.secret;
  // Synchronous on purpose: WebCrypto would queue each request behind password hashing.
  const sign = createSigner({ key, algorithm: 'HS256' });
  const verify = createVerifier({ key, algorithms: ['HS256'] });
  return {
    sign: (purpose, claims, seconds) =>
      sign({ ...claims, aud: purpose, exp: Math.ceil(Date.now() / 1000) + seconds }),
    verify<Claims>(purpose: string, token: string): Claims | null {
      try {
        const claims = verify(token) as Claims & { aud: string };
        return claims.aud === purpose ? claims : null;
      } catch {
        return null;
      }
    },
    digest: (purpose, text) => createHmac('sha256', key).update(`${purpose}\n${text}`).digest('base64url'),
  };
}
