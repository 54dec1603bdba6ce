export type ServerAddressProblem = 'missing' | 'insecure';

const ADDRESS = /^(https?):\/\/(\[[\da-f:]+\]|[^\s/:@?#\\]+)(?::\d+)?\/?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** Passwords and messages may travel unencrypted only inside this device, or in a development build. */
export function serverAddressProblem(url: string, developmentBuild: boolean): ServerAddressProblem | null {
  const [, scheme, host] = ADDRESS.exec(url) ?? [];
  if (!scheme || !host) return 'missing';
  return scheme.toLowerCase() === 'https' || developmentBuild || LOOPBACK.test(host) ? null : 'insecure';
}
