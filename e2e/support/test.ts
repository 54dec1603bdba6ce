import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { chromiumLaunch, startTestbed, type Testbed, type TestWorkspace } from '@staff-messaging/testbed';

interface TestFixtures {
  /** New for each test: an external chat channel, and a member of each role. */
  workspace: TestWorkspace<'maya' | 'omar' | 'priya'>;
  /** A WAV file for the microphone to play in a loop. It costs the test a browser of its own. */
  microphoneFile: string | undefined;
  /** A page on another phone, which shares no storage with `page`. */
  openPhone: () => Promise<Page>;
  /** Fails the test on any uncaught error in a page of the context. */
  watchErrors: (context: BrowserContext) => void;
}

export const test = base.extend<TestFixtures, { testbed: Testbed }>({
  testbed: [
    async ({}, use) => {
      const testbed = await startTestbed();
      await use(testbed);
      await testbed.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, ...chromiumLaunch() }),
    { scope: 'worker' },
  ],

  microphoneFile: [undefined, { option: true }],

  baseURL: async ({ testbed: { server } }, use, testInfo) => {
    // The test before may have killed it.
    if (!server.running) await server.start();
    await use(server.url);
    if (testInfo.status === testInfo.expectedStatus) return;
    await testInfo.attach('server log', { body: server.log.slice(-40).join('\n') });
  },

  workspace: async ({ testbed }, use) => {
    await use(
      await testbed.createWorkspace({ members: { maya: 'agent', omar: 'support', priya: 'partner' } }),
    );
  },

  watchErrors: async ({}, use) => {
    const errors: string[] = [];
    await use((context) =>
      context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error()))),
    );
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, microphoneFile, playwright, watchErrors }, use) => {
    const own = microphoneFile ? await playwright.chromium.launch(chromiumLaunch(microphoneFile)) : undefined;
    const used = own ? await own.newContext() : context;
    watchErrors(used);
    await use(used);
    await own?.close();
  },

  openPhone: async ({ browser, watchErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watchErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
