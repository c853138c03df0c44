#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { PRODUCTS } from '@multisport/shared/records';
import { Command } from 'commander';
import { inPackage } from './core/package-root';
import { exitWithComplaint, readSettings, type Settings } from './core/settings';

const { version, description } = JSON.parse(readFileSync(inPackage('package.json'), 'utf8')) as {
  version: string;
  description: string;
};
const settings = (): Settings => readSettings(process.env);
// Each command loads its own code, so that help does not wait for the server's.
const operations = (): Promise<typeof import('./command/operations')> => import('./command/operations');
const serve = async (): Promise<void> => (await import('./command/serve')).serve(settings());

const program = new Command('multisport')
  .description(description)
  .version(version)
  .showHelpAfterError('Run "multisport --help" to see how it is used.')
  .addHelpText(
    'afterAll',
    `
Every command reads its settings from the environment:
  PORT, HOST     where to listen (3000, 127.0.0.1)
  DATA_DIR       the embedded database and the secret (./data)
  DATABASE_URL   PostgreSQL, instead of the embedded database
  SMTP_URL       a mail server; without one, sign-in codes are printed
The rest are in ${inPackage('docs/hosting.md')}`,
  );

program.command('serve').description('serve the API and the web app (the default)').action(serve);

program
  .command('backup')
  .description('write all data and the secret to a file; the server may be running')
  .argument('<file>')
  .option('--force', 'replace the file if it exists')
  .action(async (file: string, { force = false }) => (await operations()).backUp(settings(), file, force));

program
  .command('restore')
  .description('load a backup; the server must be stopped')
  .argument('<file>')
  .option('--force', 'replace the data that is there')
  .action(async (file: string, { force = false }) => (await operations()).restore(settings(), file, force));

program
  .command('restored')
  .description('have devices resend their records, after a restore by other means')
  .action(async () => (await operations()).markRestored(settings()));

const pro = program.command('pro').description('grant or end a Pro subscription; the server may be running');
pro
  .command('grant')
  .description('give an account Pro, counted from now')
  .argument('<email>')
  .option('--days <days>', 'for how long (default: 365)', Number)
  .option('--product <product>', PRODUCTS.join(', '))
  .action(async (email: string, options: object) =>
    (await operations()).setPro(settings(), { action: 'grant', email, ...options }),
  );
pro
  .command('end')
  .description('return an account to the free tier')
  .argument('<email>')
  .action(async (email: string) => (await operations()).setPro(settings(), { action: 'end', email }));

// Not commander's default command, which would take a mistyped command for an argument of `serve`.
await (process.argv.length > 2 ? program.parseAsync() : serve()).catch(exitWithComplaint);
