import { fitActivity } from '@multisport/api/testing';
import type { ImportReply } from '@multisport/shared/records';
import { expect, test } from './support';

// The browser's requests to these hosts are all answered by the test.
const STYLE_URL = 'https://style.example/style.json';
const TILES = 'https://tiles.example';

test.use({
  serverSettings: {
    MAP_STYLE_URL: STYLE_URL,
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_KEYS_URL: 'http://127.0.0.1:0',
  },
});

test('a script put into the page does not run', async ({ browser, server }) => {
  // A context of its own, since the fixture's fails a test on any violation.
  const page = await browser.newPage();
  await page.goto(server.url);
  await expect(page.addScriptTag({ content: 'document.title = "ran"' })).rejects.toThrow(/Security Policy/);
  await page.close();
});

test("a map's tiles load from a host that only its style names", async ({ context, openApp, athlete }) => {
  const headers = { 'access-control-allow-origin': '*' };
  const style = {
    version: 8,
    sources: { streets: { type: 'vector', tiles: [`${TILES}/{z}/{x}/{y}.pbf`] } },
    layers: [{ id: 'roads', type: 'line', source: 'streets', 'source-layer': 'roads' }],
  };
  let tiles = 0;
  await context.route(STYLE_URL, (route) => route.fulfill({ headers, json: style }));
  await context.route(`${TILES}/**`, (route) =>
    route.fulfill({ headers, body: '' }).then(() => (tiles += 1)),
  );
  const run = { startMs: Date.parse('2027-01-05T07:00:00Z'), durationSec: 600, mPerSec: 3, fitSport: 1 };
  const { body } = await athlete.request<ImportReply>('POST', '/imports', fitActivity(run));
  await openApp(`/replay/${body.sessions[0]?.id}`);
  await expect.poll(() => tiles).toBeGreaterThan(0);
});

test("a sign-in popup hands the provider's token back to the app", async ({ page, context }) => {
  await context.route('https://accounts.google.com/**', (route) => {
    const asked = new URL(route.request().url()).searchParams;
    const back = `${asked.get('redirect_uri')}#id_token=given&state=${asked.get('state')}`;
    return route.fulfill({
      contentType: 'text/html',
      body: `<script>location = ${JSON.stringify(back)}</script>`,
    });
  });
  await page.goto('/');
  const signIn = page.waitForRequest('**/api/auth/signin');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  expect((await signIn).postDataJSON()).toMatchObject({ provider: 'google', idToken: 'given' });
});
