import type { TestClient, TestServer } from '@multisport/api/testing';
import type { User } from '@multisport/shared/records';
import type { Page } from '@playwright/test';

/** An account that has been through Onboarding. */
export async function newAthlete(server: TestServer, profile: Partial<User> = {}): Promise<TestClient> {
  const client = await server.signIn();
  Object.assign(
    client.user,
    { sports: ['run', 'gym'], experience: 'intermediate', timeZone: 'UTC' },
    profile,
  );
  await client.save('user', client.user);
  return client;
}

/** Opens the app signed in as that account, and waits until the app has drawn. */
export async function openAppAs(
  page: Page,
  server: Pick<TestServer, 'url'>,
  { token, user }: Pick<TestClient, 'token' | 'user'>,
  path = '/',
): Promise<void> {
  await page.goto(`${server.url}/api/health`);
  const credentials = JSON.stringify({ token, userId: user.id, serverUrl: server.url });
  await page.evaluate((secret) => localStorage.setItem('multisport.credentials', secret), credentials);
  await page.goto(server.url + path);
  await page.getByRole('heading', { level: 1 }).filter({ hasNotText: 'Multisport' }).first().waitFor();
}

/** Signs in on the Welcome screen, as a person does. */
export async function signInByMail(page: Page, server: TestServer, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(server.lastCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Waits until the service worker holds the whole app. The test must set `serviceWorkers: 'allow'`. */
export async function waitUntilKeptOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, {
    timeout: 60_000,
  });
}

/** Goes to a path without launching the app again, which takes a second or two. */
export async function goWithinApp(page: Page, path: string): Promise<void> {
  await page.evaluate(
    `history.pushState(null, '', ${JSON.stringify(path)}); dispatchEvent(new PopStateEvent('popstate'))`,
  );
}
