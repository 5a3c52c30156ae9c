import type { FastifyInstance, InjectOptions } from 'fastify';
import { setUpTestDatabase } from '../test/relay/setUpTestDatabase';
import { createRelayServer, type RelayServerOptions } from './createRelayServer';
import { applyMigrations } from './migrations';
import { PostgresShareStore } from './postgresShareStore';

const SHARE_URL = '/shares/7K2M9QXA';

const database = setUpTestDatabase();

beforeEach(() => applyMigrations(database.pool));

function createServer({
  maxStorageBytes = 1024 ** 3,
  ...options
}: Partial<RelayServerOptions> & { maxStorageBytes?: number } = {}) {
  return createRelayServer({
    store: new PostgresShareStore(database.pool, maxStorageBytes),
    rateLimitPerMinute: 100,
    trustedProxies: ['loopback'],
    appShareUrl: 'einsatzbericht://share',
    ...options,
  });
}

function putShare(server: FastifyInstance, options: InjectOptions = {}) {
  return server.inject({
    method: 'PUT',
    url: SHARE_URL,
    headers: { 'content-type': 'application/octet-stream' },
    payload: 'first',
    ...options,
  });
}

describe('PUT /shares/:code', () => {
  test('returns an expiry time 24 hours ahead', async () => {
    const response = await putShare(createServer());

    expect((Date.parse(response.json().expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(24, 1);
  });

  test('answers an identical repeat with the first expiry time', async () => {
    const server = createServer();
    const first = await putShare(server);

    const repeat = await putShare(server);

    expect([repeat.statusCode, repeat.body]).toEqual([200, first.body]);
  });

  test('never overwrites a share', async () => {
    const server = createServer();
    await putShare(server);

    const response = await putShare(server, { payload: 'second' });

    expect(response.statusCode).toBe(409);
    expect((await server.inject(SHARE_URL)).body).toBe('first');
  });

  test.each([
    [0, 400],
    [524_288, 200],
    [524_289, 413],
  ])('answers a body of %i bytes with status %i', async (byteCount, expectedStatus) => {
    const response = await putShare(createServer(), { payload: Buffer.alloc(byteCount) });

    expect(response.statusCode).toBe(expectedStatus);
  });

  test.each(['application/json', 'text/plain'])('rejects the content type %s', async (contentType) => {
    const response = await putShare(createServer(), {
      headers: { 'content-type': contentType },
      payload: '{}',
    });

    expect(response.statusCode).toBe(415);
  });

  test.each(['7K2M9QX', '7K2M9QXAA', '7k2m9qxa', '7K2M9QXU', '7K2M9QX%00'])(
    'rejects the code %s',
    async (code) => {
      const response = await putShare(createServer(), { url: `/shares/${code}` });

      expect(response.statusCode).toBe(400);
    },
  );

  test('answers 507 when storage is full', async () => {
    const response = await putShare(createServer({ maxStorageBytes: 2000 }), { payload: Buffer.alloc(2001) });

    expect([response.statusCode, response.body]).toEqual([507, '{"error":"storage_full"}']);
  });
});

describe('GET /shares/:code', () => {
  test('returns the uploaded bytes', async () => {
    const server = createServer();
    await putShare(server, { payload: Buffer.from('00ff80c3', 'hex') });

    expect((await server.inject(SHARE_URL)).rawPayload.toString('hex')).toBe('00ff80c3');
  });

  test('answers the second download with 404', async () => {
    const server = createServer();
    await putShare(server);
    await server.inject(SHARE_URL);

    expect((await server.inject(SHARE_URL)).statusCode).toBe(404);
  });

  test.each(['7K2M9QX', '7K2M9QX%00'])('answers the invalid code %s with 404', async (code) => {
    expect((await createServer().inject(`/shares/${code}`)).statusCode).toBe(404);
  });

  test('keeps the share after a HEAD request', async () => {
    const server = createServer();
    await putShare(server);

    await server.inject({ method: 'HEAD', url: SHARE_URL });

    expect((await server.inject(SHARE_URL)).body).toBe('first');
  });

  test('does not serve an expired share', async () => {
    const server = createServer();
    await putShare(server);
    await database.pool.query('UPDATE shares SET expires_at = now()');

    expect((await server.inject(SHARE_URL)).statusCode).toBe(404);
  });

  test('forbids caching', async () => {
    const server = createServer();
    await putShare(server);

    expect((await server.inject(SHARE_URL)).headers['cache-control']).toBe('no-store');
  });
});

describe('rate limit', () => {
  const forwardFor = (addresses: string): InjectOptions => ({ headers: { 'x-forwarded-for': addresses } });

  /** Injects two requests under a limit of one. No socket is opened. */
  async function getSecondStatus(first: InjectOptions, second: InjectOptions) {
    const server = createServer({ rateLimitPerMinute: 1 });
    await server.inject({ url: SHARE_URL, ...first });
    return (await server.inject({ url: SHARE_URL, ...second })).statusCode;
  }

  test('answers a request over the limit with 429', async () => {
    expect(await getSecondStatus({}, {})).toBe(429);
  });

  test('counts the clients of a trusted proxy separately', async () => {
    expect(await getSecondStatus(forwardFor('192.0.2.1'), forwardFor('192.0.2.2'))).toBe(404);
  });

  test('ignores the addresses that a client put before the entry of the proxy', async () => {
    expect(await getSecondStatus(forwardFor('192.0.2.1'), forwardFor('192.0.2.2, 192.0.2.1'))).toBe(429);
  });

  test('ignores X-Forwarded-For from an untrusted peer', async () => {
    const peer = { remoteAddress: '192.0.2.1' };

    expect(await getSecondStatus(peer, { ...peer, ...forwardFor('192.0.2.2') })).toBe(429);
  });

  test('counts an IPv6 /64 as one client', async () => {
    expect(await getSecondStatus(forwardFor('2001:db8::1'), forwardFor('2001:db8::2'))).toBe(429);
  });

  test('exempts the health endpoint', async () => {
    expect(await getSecondStatus({ url: '/health' }, { url: '/health' })).toBe(200);
  });
});

describe('GET /share', () => {
  test.each(['In der App öffnen', 'Open in the app'])('offers "%s"', async (label) => {
    expect((await createServer().inject('/share')).body).toContain(label);
  });

  test('forbids the page to load anything', async () => {
    const { headers } = await createServer().inject('/share');

    expect(headers['content-security-policy']).toContain("default-src 'none'");
  });
});
