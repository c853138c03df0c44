import { COLLECTIONS } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { gpxActivity, linkCoach, startProviderStandIn, startTestServer, Subscriptions } from '../testing';
import { damaged, damagesOf, exampleOf, jsonOf } from '../testing/near-valid';
import { aPlan, aSession } from '../testing/sample-records';

/** `BAD_INPUT_SCALE=1000` tries every damage, which takes many minutes. */
const SCALE = Number(process.env.BAD_INPUT_SCALE ?? 1);
const TIMEOUT_MS = 120_000 * SCALE;
const TODAY = '2030-03-04';
/** The athlete's plan, Session, comment and Route all have it, so that any id in a request names something. */
const KNOWN_ID = '11111111-1111-4111-8111-111111111111';
const CONTENT_TYPES = [
  'text/plain',
  'application/octet-stream',
  'application/json; charset=utf-16',
  'multipart/form-data',
  '',
];
const QUESTIONS = ['plan my week', 'how was my week?', 'how is my recovery?', 'make it shorter'];

let server, providers, cast, operations;

async function newCast() {
  const [free, pro, coach] = [await server.signIn(), await server.signIn(), await server.signIn()];
  await coach.save('user', { ...coach.user, role: 'coach' });
  await pro.save('user', { ...pro.user, sports: ['run', 'gym'], sharesMeasurements: true });
  await server.get(Subscriptions).set(pro.user.id);
  await server.get(Subscriptions).set(coach.user.id, { product: 'coach_monthly' });
  await linkCoach(coach, pro);
  await pro.save('plannedWorkout', aPlan({ id: KNOWN_ID }));
  await pro.save('session', aSession({ id: KNOWN_ID, startAt: '2030-03-03T12:00:00Z' }));
  await pro.save('comment', { ...recordExample('comment', pro), id: KNOWN_ID, answer: undefined });
  await pro.request('PUT', `/routes/${KNOWN_ID}`, { id: KNOWN_ID, sessionId: KNOWN_ID, points: [] });
  await pro.request('POST', '/connections/apple-health', {});
  return { free, pro, coach };
}

const hintsFor = (athlete) => ({
  uuid: () => KNOWN_ID,
  id: () => crypto.randomUUID(),
  date: () => TODAY,
  'date-time': () => `${TODAY}T06:00:00Z`,
  athleteId: () => athlete.user.id,
  athleteIds: () => [athlete.user.id],
  email: () => athlete.user.email,
  exerciseId: () => 'back-squat',
  timeZone: () => 'UTC',
  low: () => 100,
  high: () => 120,
  apiKey: () => providers.join().apiKey,
  code: () => '123456',
  inviteCode: () => 'ABCDEFGH',
  // An assignment has a template or a program.
  program: () => undefined,
});

const recordSchema = (collection) => z.toJSONSchema(COLLECTIONS[collection].schema, { io: 'input' });
const recordExample = (collection, athlete) => exampleOf(recordSchema(collection), hintsFor(athlete));

function someOf(all, count) {
  const length = Math.min(all.length, count * SCALE);
  return fc.sample(fc.shuffledSubarray(all, { minLength: length, maxLength: length }), {
    seed: 11,
    numRuns: 1,
  })[0];
}

function someDamages(schema, example, count) {
  const { sameType, wrongType } = damagesOf(schema, example);
  return [...someOf(sameType, count), ...someOf(wrongType, Math.ceil(count / 4))];
}

/** As a browser would send it, but with half an emoji as the bytes that no decoder accepts. */
const urlPart = (value) =>
  String(typeof value === 'object' ? JSON.stringify(value) : value)
    .split('\ud83c')
    .map(encodeURIComponent)
    .join('%ED%A0%BC');

async function call(client, method, path, body?, type = 'application/json') {
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    body,
    redirect: 'manual',
    headers: {
      authorization: `Bearer ${client.token}`,
      ...(body !== undefined && type && { 'content-type': type }),
    },
  });
  const isEndless = method === 'GET' && response.headers.get('content-type')?.includes('event-stream');
  const text = isEndless ? String(await response.body.cancel()) : await response.text();
  // A stream reports its failure after a 200, and what only the database refuses comes as a 400.
  return { status: /"code":"internal"|cannot be stored/.test(text) ? 500 : response.status, text };
}

/** One schema for all that a request carries, so that one walk damages parameters, query and body alike. */
function requestSchemaOf({ parameters, requestBody }) {
  const group = (place) => ({
    type: 'object',
    properties: Object.fromEntries(
      parameters.filter((one) => one.in === place).map(({ name, schema }) => [name, schema]),
    ),
  });
  const body = requestBody?.content['application/json']?.schema;
  return {
    type: 'object',
    properties: { params: group('path'), query: group('query'), ...(body && { body }) },
  };
}

function requestExample(operation) {
  const request = exampleOf(requestSchemaOf(operation), {
    ...hintsFor(cast.pro),
    preview: () => 'false',
    eraseData: () => 'false',
  });
  if (request.params.id)
    request.params.id = operation.path.startsWith('/athletes')
      ? cast.pro.user.id
      : (request.body?.id ?? KNOWN_ID);
  if (operation.path.endsWith('/upload')) request.params.provider = 'apple-health';
  if (operation.path.endsWith('/authorize')) request.params.provider = 'whoop';
  return request;
}

function send(client, { method, path, requestBody }, request, override?) {
  const { params, query, body } = Object(request);
  const pairs = Object.entries(Object(query)).filter(([, value]) => value !== undefined);
  const search = pairs.flatMap(([name, values]) =>
    [values].flat().map((value) => `${urlPart(name)}=${urlPart(value)}`),
  );
  const url = `${path.replace(/\{(\w+)\}/g, (_, name) => urlPart(params?.[name]))}?${search.join('&')}`;
  if (override) return call(client, method, url, override.body, override.type);
  if (!requestBody?.content['application/octet-stream'])
    return call(client, method, url, requestBody && jsonOf(body));
  const file = gpxActivity({ startMs: Date.parse(TODAY), durationSec: 10, mPerSec: 3 });
  return call(client, method, url, file, 'application/octet-stream');
}

const brief = (value) => JSON.stringify(value)?.slice(0, 200);

beforeAll(async () => {
  providers = await startProviderStandIn();
  server = await startTestServer({ settings: providers.settings });
  server.clock.set(`${TODAY}T09:00:00Z`);
  const { paths } = (await server.request('GET', '/openapi.json')).body;
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );
});
afterAll(() => Promise.all([server.close(), providers.close()]));

test(
  'no route answers near-valid input with a 500, from an athlete, a Pro athlete or their coach',
  { timeout: TIMEOUT_MS },
  async () => {
    const [crashes, neverValid] = [[], []];
    cast = await newCast();
    for (const operation of operations) {
      const name = `${operation.method} ${operation.path}`;
      const attempt = async (role, damage?, override?) => {
        const example = requestExample(operation);
        const { status, text } = await send(
          cast[role],
          operation,
          damage ? damaged(example, damage) : example,
          override,
        );
        if (status >= 500) crashes.push(`${name} as ${role}, ${brief(damage ?? override)}: ${brief(text)}`);
        // The route has ended the sign-in.
        if (status === 401 && !operation.security) cast = await newCast();
        return text.includes('"code":"invalid"') ? 'invalid' : status;
      };
      const statuses = {
        coach: await attempt('coach'),
        pro: await attempt('pro'),
        free: await attempt('free'),
      };
      if (Object.values(statuses).every((status) => status === 'invalid')) neverValid.push(name);

      // Each damage goes to a role that the route lets in, since the others never reach its code.
      const admitted = Object.keys(statuses).filter((role) => ![402, 403].includes(statuses[role]));
      const roles = admitted.length > 0 ? admitted : Object.keys(statuses);
      const damages = someDamages(requestSchemaOf(operation), requestExample(operation), 24).filter(
        ({ path }) => path.length > 1 || path[0] === 'body',
      );
      for (const [index, damage] of damages.entries()) await attempt(roles[index % roles.length], damage);
      if (!operation.requestBody) continue;
      for (const type of CONTENT_TYPES) await attempt(roles[0], undefined, { type, body: Buffer.from('{}') });
      for (const body of ['', '{"id":', Buffer.from([0xff, 0xfe, 0])])
        await attempt(roles[0], undefined, { body });
    }
    expect(crashes).toEqual([]);
    expect(neverValid, 'routes whose example needs a hint').toEqual([]);
  },
);

async function readEverything(crashes, after) {
  const reads = operations.filter(({ method, security }) => method === 'GET' && !security);
  const replies = [];
  for (const client of [cast.pro, cast.coach]) {
    for (const operation of reads)
      replies.push([operation.path, await send(client, operation, requestExample(operation))]);
    for (const content of QUESTIONS) {
      const athleteId = client === cast.coach ? cast.pro.user.id : undefined;
      replies.push([
        content,
        await call(client, 'POST', '/ai/chat', jsonOf({ id: crypto.randomUUID(), content, athleteId })),
      ]);
    }
  }
  for (const [read, { status, text }] of replies)
    if (status >= 500) crashes.push(`${read}, after ${after}: ${brief(text)}`);
}

test.each(Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].ownerField))(
  'damaged %s records are each answered, and those that are stored break nothing that reads them',
  { timeout: TIMEOUT_MS },
  async (collection) => {
    const crashes = [];
    cast = await newCast();
    const isUser = collection === 'user';
    const damages = someDamages(
      recordSchema(collection),
      recordExample(collection, cast.pro),
      isUser ? 3 : 120,
    );
    let storedCount = 0;
    while (damages.length > 0) {
      const batch = damages.splice(0, isUser ? 1 : 150);
      const changes = batch.map((damage, index) => {
        const id = isUser ? cast.pro.user.id : crypto.randomUUID();
        // Spread over the days that the readers look at.
        const date = shiftDate(TODAY, -(index % 14));
        const example = exampleOf(recordSchema(collection), { ...hintsFor(cast.pro), date: () => date });
        return { ...cast.pro.change(collection, id, {}), data: damaged(example, damage) };
      });
      const { status, text } = await call(cast.pro, 'POST', '/sync/push', jsonOf({ deviceId: 'a', changes }));
      const after = isUser ? brief(batch) : `the batch before the last ${damages.length}`;
      if (status === 200) {
        const { accepted, rejected } = JSON.parse(text);
        expect(accepted.length + rejected.length).toBe(changes.length);
        storedCount += accepted.length;
      } else crashes.push(`the push of ${after}: ${brief(text)}`);
      await readEverything(crashes, after);
      if (damages.length > 0 && !isUser) cast = await newCast();
    }
    expect(crashes).toEqual([]);
    expect(storedCount).toBeGreaterThan(0);
  },
);
