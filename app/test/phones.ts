import type { Conversation } from '@staff-messaging/contract/conversations';
import { startTestbed, type Credentials, type Testbed, type TestWorkspace } from '@staff-messaging/testbed';
import { SimulatedPhone } from './simulated-phone';

export const CUSTOMER = '+447700900123';

export interface Office extends TestWorkspace<'maya' | 'omar' | 'priya'> {
  /** Has one inbound message: "Where is my order?". */
  conversation: Conversation;
}

export interface PhoneLab {
  bed: Testbed;
  /** A new workspace with an agent, a support member and a partner. */
  office(name?: string): Promise<Office>;
  phoneOf(person: Credentials): Promise<SimulatedPhone>;
}

/** Gives a test file one real server, and closes each test's phones after it. */
export function withRealServer(): PhoneLab {
  const phones: SimulatedPhone[] = [];
  const lab = {
    async office(name = 'Harbour') {
      const members = { maya: 'agent', omar: 'support', priya: 'partner' } as const;
      const workspace = await lab.bed.createWorkspace({ name, members });
      await workspace.bridge.write(CUSTOMER, 'Where is my order?');
      return { ...workspace, conversation: await workspace.members.omar.api.conversationWith(CUSTOMER) };
    },
    async phoneOf(person) {
      const phone = await SimulatedPhone.open(lab.bed.server.url);
      phones.push(phone);
      await phone.signIn(person);
      return phone;
    },
  } as PhoneLab;
  beforeAll(async () => {
    lab.bed = await startTestbed({ DATA_DIR: ':memory:' });
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.close()));
  afterAll(() => lab.bed?.close());
  return lab;
}
