import { z } from 'zod';
import { inPackage } from './package-root';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const flag = z.stringbool('Use true or false.');
const count = z.coerce.number('Use a whole number.').int().min(1);
const price = z.coerce.number('Use a price such as 9.99.').min(0);
const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const ipOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Use IP addresses or CIDR ranges.');
const webUrl = z.url({ protocol: /^https?$/, error: 'Use an http:// or https:// address.' });

/** Every setting, under its name in the environment. Each has a row in docs/hosting.md. */
const settingsSchema = z.object({
  PORT: z.coerce.number('Use a port from 0 to 65535.').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use a postgres:// address.')
    .optional(),
  WEB_DIR: z.string().default(inPackage('apps/mobile/dist/web')),
  SECRET: z.string().min(32, 'Use at least 32 characters.').optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `Use one of ${LOG_LEVELS.join(', ')}.`))
    .default('info'),
  TRUSTED_PROXIES: commaList.pipe(z.array(ipOrRange)).optional(),
  CORS_ORIGINS: commaList.pipe(z.array(webUrl.transform((url) => new URL(url).origin))).optional(),
  PUBLIC_URL: webUrl.optional(),
  MAP_STYLE_URL: webUrl.optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address.' }).optional(),
  MAIL_FROM: z.string().default('Multisport <multisport@localhost>'),
  ALLOW_CONSOLE_MAIL: flag.default(false),
  SIGNIN_CODES_PER_ADDRESS: count.default(10),
  SIGNIN_CALLS_PER_CALLER: count.default(300),

  PRICE_ATHLETE_MONTHLY: price.default(9.99),
  PRICE_COACH_MONTHLY: price.default(24.99),
  PRICE_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as EUR.')
    .default('USD'),
  OPERATOR_CONTACT: z.string().max(200).optional(),

  AI_BASE_URL: webUrl.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SEC: z.coerce.number('Use a number of seconds.').positive().max(3600).default(60),

  INTERVALS_API_URL: webUrl.default('https://intervals.icu/api/v1'),
  POLAR_CLIENT_ID: z.string().optional(),
  POLAR_CLIENT_SECRET: z.string().optional(),
  POLAR_API_URL: webUrl.default('https://www.polaraccesslink.com/v3'),
  POLAR_AUTHORIZE_URL: webUrl.default('https://flow.polar.com/oauth2/authorization'),
  POLAR_TOKEN_URL: webUrl.default('https://polarremote.com/v2/oauth2/token'),
  WHOOP_CLIENT_ID: z.string().optional(),
  WHOOP_CLIENT_SECRET: z.string().optional(),
  WHOOP_API_URL: webUrl.default('https://api.prod.whoop.com/developer'),
  WHOOP_AUTHORIZE_URL: webUrl.default('https://api.prod.whoop.com/oauth/oauth2/auth'),
  WHOOP_TOKEN_URL: webUrl.default('https://api.prod.whoop.com/oauth/oauth2/token'),
  PROVIDER_TIMEOUT_SEC: z.coerce.number('Use a number of seconds.').positive().max(120).default(20),

  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_WEB_CLIENT_ID: z.string().optional(),
  APPLE_KEYS_URL: webUrl.default('https://appleid.apple.com/auth/keys'),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: webUrl.default('https://www.googleapis.com/oauth2/v3/certs'),
});

export type Settings = z.infer<typeof settingsSchema>;
export const SETTINGS = Symbol('settings');

/** A fault that the operator can mend, shown without a stack. */
export class StartupError extends Error {}

export function exitWithComplaint(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new StartupError(
      error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
    );
  }
  if (!LOOPBACK.test(settings.HOST) && !settings.SMTP_URL && !settings.ALLOW_CONSOLE_MAIL) {
    throw new StartupError(
      `HOST: ${settings.HOST} can be reached from other machines, but sign-in codes would only be printed here. ` +
        'Set SMTP_URL, or ALLOW_CONSOLE_MAIL=true if that is what you want.',
    );
  }
  if (Boolean(settings.AI_BASE_URL) !== Boolean(settings.AI_MODEL)) {
    throw new StartupError('AI_BASE_URL and AI_MODEL: set both, or neither.');
  }
  for (const name of ['POLAR', 'WHOOP'] as const) {
    if (Boolean(settings[`${name}_CLIENT_ID`]) !== Boolean(settings[`${name}_CLIENT_SECRET`])) {
      throw new StartupError(`${name}_CLIENT_ID and ${name}_CLIENT_SECRET: set both, or neither.`);
    }
  }
  return settings;
}
