import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { basic } from '../connector';

type Item = Record<string, unknown>;
type Query = Record<string, string>;

/** One person's account, at all three providers. Tests fill the lists with records in the provider's own shape. */
export class Member {
  readonly apiKey = `key${randomUUID().replaceAll('-', '')}`;
  readonly intervals = {
    wellness: [] as Item[],
    activities: [] as Item[],
    streams: [] as Item[],
    intervals: [] as Item[],
  };
  readonly whoop = { sleep: [] as Item[], recovery: [] as Item[], workout: [] as Item[] };
  readonly polar = {
    nights: [] as Item[],
    recharges: [] as Item[],
    exercises: [] as Item[],
    isRegistered: false,
  };
  /** What the next calls get in place of their answer. `after` holds it back. */
  readonly faults: { status: number; headers?: Query; path?: string; after?: Promise<void> }[] = [];
  /** Each call's method, path and query. */
  readonly calls: string[] = [];
  accessToken = '';
  refreshToken = '';
  isRevoked = false;
}

export interface ProviderStandIn {
  /** The settings that point a server's connectors at it. */
  settings: Record<string, string>;
  /** A new member, who is also the one that the next sign-in page lets in. */
  join(): Member;
  close(): Promise<void>;
}

const CLIENT = { id: 'stand-in-client', secret: 'stand-in-secret' };
const queryOf = (request: FastifyRequest): Query => request.query as Query;

function serveData(app: FastifyInstance, members: readonly Member[]): void {
  const route = (
    method: 'GET' | 'POST' | 'DELETE',
    url: string,
    answer: (member: Member, request: FastifyRequest, reply: FastifyReply) => unknown,
  ): void => {
    const isByKey = url.startsWith('/intervals');
    app.route({
      method,
      url,
      async handler(request, reply) {
        const member = members.find(
          ({ apiKey, accessToken }) =>
            request.headers.authorization === (isByKey ? basic('API_KEY', apiKey) : `Bearer ${accessToken}`),
        );
        member?.calls.push(`${method} ${request.url}`);
        if (!member || member.isRevoked)
          return reply.code(isByKey ? 403 : 401).send({ error: 'Access denied' });
        const [fault] = member.faults;
        if (!fault || !request.url.includes(fault.path ?? '')) return answer(member, request, reply);
        member.faults.shift();
        await fault.after;
        return reply
          .code(fault.status)
          .headers(fault.headers ?? {})
          .send('Try later');
      },
    });
  };
  const revoke = (member: Member, _: FastifyRequest, reply: FastifyReply): FastifyReply => {
    member.isRevoked = true;
    return reply.code(204).send();
  };
  const within = (items: Item[], field: string, { oldest = '', newest = '' }: Query): Item[] =>
    items.filter((item) => String(item[field]) >= oldest && String(item[field]) <= newest);

  route('GET', '/intervals/athlete/0/wellness', ({ intervals }, request) =>
    within(intervals.wellness, 'id', queryOf(request)),
  );
  route('GET', '/intervals/athlete/0/activities', ({ intervals }, request) =>
    within(intervals.activities, 'start_date_local', queryOf(request)),
  );
  route('GET', '/intervals/activity/:id/streams.json', ({ intervals }) => intervals.streams);
  route('GET', '/intervals/activity/:id/intervals', ({ intervals }) => ({
    icu_intervals: intervals.intervals,
    icu_groups: [],
  }));

  for (const [path, list] of [
    ['activity/sleep', 'sleep'],
    ['recovery', 'recovery'],
    ['activity/workout', 'workout'],
  ] as const) {
    route('GET', `/whoop/v2/${path}`, ({ whoop }, request, reply) => {
      const { start = '', limit = '10', nextToken = '0' } = queryOf(request);
      if (Number(limit) > 25) return reply.code(400).send();
      const records = whoop[list].filter((record) => String(record.start ?? record.created_at) >= start);
      const end = Number(nextToken) + Number(limit);
      return {
        records: records.slice(Number(nextToken), end),
        next_token: end < records.length ? String(end) : null,
      };
    });
  }
  route('DELETE', '/whoop/v2/user/access', revoke);

  route('POST', '/polar/users', ({ polar }, _, reply) => {
    const status = polar.isRegistered ? 409 : 200;
    polar.isRegistered = true;
    return reply.code(status).send({ 'polar-user-id': 8800 });
  });
  const polarList = (
    path: string,
    bodyOf: (polar: Member['polar']) => [items: Item[], body: unknown],
  ): void =>
    route('GET', `/polar/${path}`, ({ polar }, _, reply) => {
      const [items, body] = bodyOf(polar);
      if (!polar.isRegistered) return reply.code(403).send();
      return items.length > 0 ? body : reply.code(204).send();
    });
  polarList('users/sleep', ({ nights }) => [nights, { nights }]);
  polarList('users/nightly-recharge', ({ recharges }) => [recharges, { recharges }]);
  polarList('exercises', ({ exercises }) => [
    exercises,
    exercises.map(({ samples, route: _route, ...listed }) => listed),
  ]);
  route('GET', '/polar/exercises/:id', ({ polar }, request) =>
    polar.exercises.find(({ id }) => id === (request.params as Query).id),
  );
  route('DELETE', '/polar/users/8800', revoke);
}

function serveOAuth(app: FastifyInstance, members: readonly Member[]): void {
  const codes = new Map<string, { member?: Member; redirectUri?: string }>();
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  app.get('/authorize', (request, reply) => {
    const { client_id: clientId, redirect_uri: redirectUri, state = '' } = queryOf(request);
    if (clientId !== CLIENT.id) return reply.code(400).send();
    const code = randomUUID();
    codes.set(code, { member: members.at(-1), redirectUri });
    return reply.redirect(`${redirectUri}?${new URLSearchParams({ code, state })}`);
  });
  app.post('/token/:provider', (request, reply) => {
    const form = request.body as Query;
    const isPolar = (request.params as Query).provider === 'polar';
    const client = isPolar
      ? request.headers.authorization
      : basic(form.client_id ?? '', form.client_secret ?? '');
    if (client !== basic(CLIENT.id, CLIENT.secret)) return reply.code(401).send({ error: 'invalid_client' });

    const granted = codes.get(form.code ?? '');
    codes.delete(form.code ?? '');
    const member =
      form.grant_type === 'refresh_token'
        ? members.find(({ refreshToken, isRevoked }) => refreshToken === form.refresh_token && !isRevoked)
        : granted?.redirectUri === form.redirect_uri && granted?.member;
    if (!member) return reply.code(400).send({ error: 'invalid_grant' });
    member.calls.push(`POST /token ${form.grant_type}`);
    Object.assign(member, {
      isRevoked: false,
      accessToken: `access-${randomUUID()}`,
      refreshToken: `refresh-${randomUUID()}`,
    });
    const rest = isPolar
      ? { expires_in: 31_535_999, x_user_id: 8800 }
      : { expires_in: 3600, refresh_token: member.refreshToken };
    return { access_token: member.accessToken, token_type: 'bearer', ...rest };
  });
}

/** intervals.icu, Polar and WHOOP on loopback, as their documentation describes them. Its sign-in page agrees at once. */
export async function startProviderStandIn(): Promise<ProviderStandIn> {
  const members: Member[] = [];
  const app = Fastify({ forceCloseConnections: true });
  serveOAuth(app, members);
  serveData(app, members);
  await app.listen({ port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`;
  const oauthSettings = ['POLAR', 'WHOOP'].flatMap((name) => [
    [`${name}_CLIENT_ID`, CLIENT.id],
    [`${name}_CLIENT_SECRET`, CLIENT.secret],
    [`${name}_API_URL`, `${url}/${name.toLowerCase()}`],
    [`${name}_AUTHORIZE_URL`, `${url}/authorize`],
    [`${name}_TOKEN_URL`, `${url}/token/${name.toLowerCase()}`],
  ]);
  return {
    settings: { INTERVALS_API_URL: `${url}/intervals`, ...Object.fromEntries(oauthSettings) },
    join() {
      const member = new Member();
      members.push(member);
      return member;
    },
    close: () => app.close(),
  };
}
