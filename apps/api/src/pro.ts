import { parseArgs } from 'node:util';
import { handOver } from './billing/order-box';
import { carryOut, orderSchema, type Order, type Outcome } from './billing/orders';
import { exitWithComplaint, readSettings, type Settings, StartupError } from './core/settings';
import { openDatabase } from './db/open-database';

const USAGE = 'Usage: pro grant <email> [--days 365] [--product athlete_yearly]\n       pro end <email>';

function readOrder(): Order {
  const args = process.argv.slice(2).filter((arg) => arg !== '--');
  const options = { days: { type: 'string' }, product: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true, strict: false });
  const [action, email, ...extra] = positionals;
  const unknown = [...extra, ...Object.keys(values).filter((name) => !(name in options))];
  const { data, error } = orderSchema.safeParse({
    action,
    email,
    product: values.product,
    days: values.days && Number(values.days),
  });
  if (data && unknown.length === 0) return data;
  throw new StartupError(`${error?.issues[0]?.message ?? `"${unknown[0]}" is not understood.`}\n${USAGE}`);
}

async function carryOutHere(settings: Settings, order: Order): Promise<Outcome> {
  const database = await openDatabase(settings);
  return carryOut(database.db, order, Date.now()).finally(() => database.close());
}

try {
  const settings = readSettings(process.env);
  const order = readOrder();
  const handed = settings.DATABASE_URL ? undefined : await handOver(settings.DATA_DIR, order);
  const { isDone, message } = handed ?? (await carryOutHere(settings, order));
  if (!isDone) throw new StartupError(message);
  console.log(message);
} catch (error) {
  exitWithComplaint(error);
}
