import { z } from 'zod';
import { emailAddress, id, instant, languageTag } from './common';
import { limits } from './limits';
import { user } from './users';

export const CODE_DIGITS = 6;
export const CODE_RESEND_SEC = 60;

const platform = z.enum(['ios', 'android', 'web']);

/** What Settings shows for this sign-in. */
export const deviceLabel = z.object({ name: z.string().trim().min(1).max(limits.nameChars), platform });
export type DeviceLabel = z.infer<typeof deviceLabel>;

export const passwordSignIn = z.object({
  email: emailAddress,
  password: z.string().min(1).max(limits.passwordChars),
  device: deviceLabel.optional(),
});
export type PasswordSignIn = z.infer<typeof passwordSignIn>;

/** Without `code` it asks for one to be mailed; with it, it signs in. */
export const codeSignIn = z.object({
  email: emailAddress,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`))
    .optional(),
  /** The mail's language, in place of the account's. */
  locale: languageTag.optional(),
  device: deviceLabel.optional(),
});
export type CodeSignIn = z.infer<typeof codeSignIn>;

export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(1000) });

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPair>;

export const signedIn = tokenPair.extend({ user });
export type SignedIn = z.infer<typeof signedIn>;

/** `GET /auth/options`, which needs no sign-in. */
export const signInOptions = z.object({ emailCode: z.boolean(), customerServiceUrl: z.string().nullable() });
export type SignInOptions = z.infer<typeof signInOptions>;

/** An item of `GET /devices`. `DELETE /devices/:id` signs it out. */
export const signedInDevice = z.object({
  id,
  name: z.string().nullable(),
  platform: platform.nullable(),
  current: z.boolean(),
  createdAt: instant,
  lastUsedAt: instant,
});
export type SignedInDevice = z.infer<typeof signedInDevice>;

/** `PUT /devices/current/push` replaces this sign-in's registration; `DELETE` removes it. */
export const pushRegistration = z.object({
  workspaceId: id,
  platform,
  pushHandle: z.string().min(1).max(limits.externalIdChars),
  locale: languageTag,
});
export type PushRegistration = z.infer<typeof pushRegistration>;
