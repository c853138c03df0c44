import { startModelStandIn, type ModelStandIn } from '@multisport/api/testing';
import { expect, test as base } from './support';
import { ask } from './support/chat';

const test = base.extend<object, { model: ModelStandIn }>({
  model: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const model = await startModelStandIn();
      await provide(model);
      await model.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: [({ model }, provide) => provide(model.settings), { scope: 'worker' }],
});

test('a language model is used only with consent, and survives a break, a stop and an outage', async ({
  page,
  model,
  athlete,
  openApp,
}) => {
  await openApp('/assistant');
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect.poll(() => athlete.records('user')).toMatchObject([{ allowsLanguageModel: true }]);

  model.script.push(
    { chunks: ['Begin with ', 'a warm-up'], end: 'cut' },
    { chunks: ['<b>Run</b> **easy**.'] },
  );
  await ask(page, 'what now?');
  await expect(page.getByRole('alert')).toContainText('did not finish');
  await expect(page.getByText('Begin with a warm-up')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('<b>Run</b> **easy**.')).toBeVisible();
  await expect(page.getByText('Language model', { exact: true })).toBeVisible();
  await expect(page.getByText('9 messages left today')).toBeVisible();

  model.script.push({ chunks: ['Thinking about'], end: 'stall' }, { status: 500 });
  await ask(page, 'easy 30 min run');
  await expect(page.getByText('Thinking about')).toBeVisible();
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByText('Thinking about')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('alert')).toContainText('did not finish');
  await page.getByRole('button', { name: 'Use the built-in coach' }).click();
  await expect(page.getByRole('article', { name: 'Easy run' })).toBeVisible();
  await expect(page.getByText('Built-in coach · rules')).toBeVisible();
});
