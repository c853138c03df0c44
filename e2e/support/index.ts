import { startTestServer, type TestClient, type TestServer } from '@multisport/api/testing';
import type { User } from '@multisport/shared/records';
import { test as base, expect } from '@playwright/test';
import { WEB_DIR } from '../../tools/paths';
import { newAthlete, openAppAs } from './account';

export * from './account';
export { expect };

/** A Wednesday morning. The server and the page both start each test here, and their clocks run on. */
export const TEST_NOW = '2027-01-06T09:00:00Z';

/** A browser draws text that stands outside `<Text>`, such as the 0 of `count && …`, and a phone crashes on it. */
const FAIL_ON_BARE_TEXT = `new MutationObserver((mutations) => {
  for (const node of mutations.flatMap((mutation) => [...mutation.addedNodes])) {
    const walker = document.createTreeWalker(node, NodeFilter.SHOW_TEXT);
    for (let text = node.nodeType === Node.TEXT_NODE ? node : walker.nextNode(); text; text = walker.nextNode()) {
      const parent = text.parentElement;
      if (text.data && parent?.matches('.box, [class*=css-]:not(textarea)') && !parent.closest('.words, [dir=auto]')) {
        throw new Error('Text outside <Text>: ' + JSON.stringify(text.data) + ' in ' + parent.textContent.slice(0, 80));
      }
    }
  }
}).observe(document, { childList: true, subtree: true })`;

const FAIL_ON_POLICY_VIOLATION = `addEventListener('securitypolicyviolation', (event) => {
  throw new Error('Content security policy: ' + event.effectiveDirective + ' blocked ' + event.blockedURI + ' in ' + event.sourceFile);
})`;

interface TestFixtures {
  /** Fields of the athlete's User: `test.use({ profile: { units: 'imperial' } })`. */
  profile: Partial<User>;
  /** The API as a new, onboarded account, to seed records and to read what the server holds. */
  athlete: TestClient;
  /** Opens a path in `page`, signed in as `athlete`. */
  openApp: (path?: string) => Promise<void>;
}

interface WorkerFixtures {
  serverSettings: Record<string, string>;
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, provide) => {
      const server = await startTestServer({ webDir: WEB_DIR, settings: serverSettings });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: async ({ server }, provide) => {
    server.clock.set(Date.parse(TEST_NOW));
    await provide(server.url);
    server.faults.clear();
  },
  context: async ({ context }, provide) => {
    const crashes: string[] = [];
    context.on('weberror', (webError) => crashes.push(webError.error().stack ?? ''));
    await context.addInitScript(FAIL_ON_BARE_TEXT);
    await context.addInitScript(FAIL_ON_POLICY_VIOLATION);
    await context.clock.install({ time: TEST_NOW });
    await provide(context);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
  profile: [{}, { option: true }],
  athlete: async ({ server, profile, baseURL: _afterClockIsSet }, provide) =>
    provide(await newAthlete(server, profile)),
  openApp: async ({ page, server, athlete }, provide) =>
    provide((path) => openAppAs(page, server, athlete, path)),
});
