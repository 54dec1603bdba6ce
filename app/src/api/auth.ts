import type {
  CodeSignIn,
  PasswordSignIn,
  SignedIn,
  SignInOptions,
  TokenPair,
} from '@staff-messaging/contract/auth';
import type { Http } from './http';

export function getSignInOptions(http: Http, timeout?: number): Promise<SignInOptions> {
  return http.request({ url: '/auth/options', timeout });
}

export function postPassword(http: Http, fields: PasswordSignIn): Promise<SignedIn> {
  return http.post('/auth/login', fields);
}

export function askForCode(http: Http, email: string, locale?: string): Promise<void> {
  return http.post('/auth/otp', { email, locale });
}

export function postCode(http: Http, fields: CodeSignIn): Promise<SignedIn> {
  return http.post('/auth/otp', fields);
}

export function rotateTokens(http: Http, refreshToken: string): Promise<TokenPair> {
  return http.post('/auth/refresh', { refreshToken });
}

export function endSignIn(http: Http, refreshToken: string): Promise<void> {
  return http.post('/auth/logout', { refreshToken });
}
