export { AdminClient } from './admin-client';
export { ApiClient, type FilePart } from './api-client';
export { chromiumLaunch, findChromium } from './chromium';
export { Dovecot, findDovecot } from './dovecot';
export { findProgram, freePort, repoRoot } from './places';
export { createDatabase, findPostgres, startPostgres, type Postgres } from './postgres';
export { findSeaweed, startSeaweed, type Seaweed } from './seaweed';
export { ServerProcess, startServer, type ServerSettings } from './server-process';
export { StaffClient, type Credentials } from './staff-client';
export {
  startTestbed,
  Testbed,
  type Account,
  type JoinedChannel,
  type JoinedNumber,
  type Member,
  type TestWorkspace,
} from './testbed';
export { wavTone } from './wav';
