import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';

/** What is signed for one purpose is worthless for any other. */
export interface Signer {
  sign: (purpose: string, claims: object, seconds: number) => string;
  /** Null for a token that is forged, expired or made for something else. */
  verify: <Claims>(purpose: string, token: string) => Claims | null;
  digest: (purpose: string, text: string) => string;
}

/** The key is never in the database, so that a copy of the database can make no token. */
export function signerWith(key: string): Signer {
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
