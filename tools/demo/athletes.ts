import type { ServerProcess, TestClient } from '@multisport/api/testing';
import { demoAthlete, demoChanges, demoSquad } from '@multisport/shared/demo';
import { SPORTS } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';

const PUSH_BATCH = 100;

/** Signs the 30 demo athletes up and pushes their records, as their phones would. Gives each one's client. */
export async function addDemoAthletes(
  server: Pick<ServerProcess, 'signIn'>,
  today: LocalDate,
  timeZone: string,
): Promise<TestClient[]> {
  const clients: TestClient[] = [];
  for (const options of demoSquad(today, timeZone)) {
    const client = await server.signIn(options.user.email);
    const athlete = demoAthlete({ ...options, user: { ...options.user, id: client.user.id } });
    const changes = demoChanges(athlete, Date.now());
    for (let from = 0; from < changes.length; from += PUSH_BATCH) {
      const [refusal] = (await client.push(changes.slice(from, from + PUSH_BATCH))).rejected;
      if (refusal) throw new Error(`A record of ${options.user.email} was refused: ${refusal.message}`);
    }
    Object.assign(client.user, athlete.user);
    clients.push(client);
  }
  return clients;
}

/** The first athlete of each sport. */
export function athleteSignIns(today: LocalDate): string[] {
  const lines = demoSquad(today)
    .slice(0, SPORTS.length)
    .map(({ user }) => `  ${user.email.padEnd(32)}${user.displayName}`);
  return [
    ...lines,
    '  With -2 in place of -1 the athlete has a second sport, and with -3 uses imperial units.',
  ];
}
