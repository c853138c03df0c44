import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { DrizzleQueryError } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { log } from './log';
import { logFault } from './log-fault';
import { createMailer } from './mailer';
import { readSettings } from './settings';

const MAIL = { to: 'runner@example.com', subject: 'Hello\r\nBcc: other@example.com', text: 'The body' };

test('with no settings the server stays on this machine', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({ PORT: 3000, HOST: '127.0.0.1', DATA_DIR: './data' });
});

test('each bad setting is named', () => {
  const bad = { PORT: 'eighty', DATABASE_URL: 'mysql://db', TRUSTED_PROXIES: 'proxy', SMTP_URL: 'mail' };
  expect(() => readSettings(bad)).toThrow(/^PORT: .*\nDATABASE_URL: .*\nTRUSTED_PROXIES: .*\nSMTP_URL: /);
});

test('listening beyond loopback with codes on the console must be asked for', () => {
  expect(() => readSettings({ HOST: '0.0.0.0' })).toThrow('ALLOW_CONSOLE_MAIL');
  expect(readSettings({ HOST: '0.0.0.0', ALLOW_CONSOLE_MAIL: 'true' }).HOST).toBe('0.0.0.0');
  expect(readSettings({ HOST: '0.0.0.0', SMTP_URL: 'smtp://127.0.0.1' }).HOST).toBe('0.0.0.0');
});

test.each<[string, () => unknown, string]>([
  [
    "a query's values and a connection's password",
    () => {
      const lost = Object.assign(new Error('Connection lost'), { client: { password: 'hidden' } });
      throw new DrizzleQueryError('select $1', ['hidden'], lost);
    },
    'Connection lost',
  ],
  [
    'a refused value',
    () => Promise.reject(new Error('invalid input for type date: "a\nhidden"')),
    'type date',
  ],
  ['broken JSON', () => JSON.parse('{"note": hidden}'), 'Unexpected token'],
  ['an address', () => Promise.reject(new Error('550 <hidden@example.com> is unknown')), 'is unknown'],
  ['a query', () => Promise.reject(new Error('GET /token?code=hidden failed')), 'GET /token'],
  ['a reply', () => Promise.reject(new Error('Refused:\n    at hidden')), 'Refused'],
])('a logged fault keeps its cause and leaves out %s', async (_, fail, cause) => {
  const written = vi
    .spyOn(log, 'error')
    .mockClear()
    .mockImplementationOnce(() => undefined);
  await Promise.resolve()
    .then(fail)
    .catch((error) => logFault('Test', error));
  const line = JSON.stringify(written.mock.calls);
  expect(line).toContain(cause);
  expect(line).toContain('core.test.ts');
  expect(line).not.toContain('hidden');
});

test('without SMTP a mail is one line of output', async () => {
  const log = vi.spyOn(console, 'log').mockImplementationOnce(() => undefined);
  await createMailer(readSettings({})).send(MAIL);
  expect(log.mock.calls).toEqual([['mail to runner@example.com: Hello  Bcc: other@example.com']]);
});

test('with SMTP a mail reaches its one recipient', async () => {
  const received: { to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void smtp.close());
  await once(smtp, 'listening');

  const SMTP_URL = `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`;
  await createMailer(readSettings({ SMTP_URL, MAIL_FROM: 'club@example.com' })).send(MAIL);
  expect(received).toEqual([
    { to: [MAIL.to], message: expect.stringMatching(/^From: club@example.com.*The body/s) },
  ]);
  expect(received[0]?.message).not.toMatch(/^Bcc:/m);
});
