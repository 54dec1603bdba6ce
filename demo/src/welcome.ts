import { harbour, juniper, staff } from './cast';
import type { Demo } from './start-demo';

function rolesOf(who: string): string {
  return [harbour, juniper]
    .flatMap(({ name, members }) =>
      members.filter((member) => member.who === who).map(({ role }) => `${role} at ${name}`),
    )
    .join(', ');
}

export function welcome({ bed: { server, standin }, password, webChatUrl }: Demo, folder: string): string {
  const accounts = Object.entries(staff).map(([who, { email }]) => `  ${email.padEnd(19)}${rolesOf(who)}`);
  return `
Staff Messaging is running.

  App        ${server.url}/
  Stand-in   ${standin.url}/   (play a customer; sign-in codes arrive in its mailbox)
  Web chat   ${webChatUrl}   (write as a visitor to ${harbour.name})
  Console    ${server.url}/console/   (sign in with the admin token: ${server.adminToken})
  API        ${server.url}/api/docs

Demo accounts, all invented. Password: ${password}

${accounts.join('\n')}

The data is kept in ${folder}/; delete that folder to start afresh. Ctrl-C stops everything.`;
}
