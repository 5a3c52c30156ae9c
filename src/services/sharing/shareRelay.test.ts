import { createShareRelay } from './shareRelay';

const BLOB = Uint8Array.of(1, 2, 3);

function createClient({ status = 200, body = '', waitUntilUnbound = async () => {} }) {
  const sendRequest = jest.fn(async () => ({ status, body: new TextEncoder().encode(body) }));
  const relay = createShareRelay({
    relayUrl: 'https://relay.example/',
    transport: { sendRequest },
    waitUntilUnbound,
  });
  return { relay, sendRequest };
}

test('returns the expiry time of an upload', async () => {
  const { relay } = createClient({ body: '{"expiresAt":"1970-01-02T00:00:00.000Z"}' });

  expect(await relay.put('7K2M9QXA', BLOB)).toEqual({ kind: 'stored', expiryMs: 86_400_000 });
});

test.each(['<html>', '{}', '{"expiresAt":"soon"}'])(
  'does not count the response %s as stored',
  async (body) => {
    const { relay } = createClient({ body });

    expect(await relay.put('7K2M9QXA', BLOB)).toEqual({ kind: 'failed', failure: 'unavailable' });
  },
);

test.each([
  [404, 'unavailable'],
  [409, 'unavailable'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [507, 'unavailable'],
])('reports status %i of an upload as %s', async (status, failure) => {
  expect(await createClient({ status }).relay.put('7K2M9QXA', BLOB)).toEqual({ kind: 'failed', failure });
});

test.each([
  [403, 'notFound'],
  [404, 'notFound'],
  [429, 'rateLimited'],
  [503, 'unavailable'],
])('reports status %i of a download as %s', async (status, failure) => {
  expect(await createClient({ status }).relay.get('7K2M9QXA')).toEqual({ kind: 'failed', failure });
});

test('sends no blob above 512 KiB', async () => {
  const { relay, sendRequest } = createClient({});

  await relay.put('7K2M9QXA', new Uint8Array(524_289));

  expect(sendRequest).not.toHaveBeenCalled();
});

test.each(['put', 'get'] as const)(
  '%s sends nothing while traffic is bound to the bridge',
  async (method) => {
    const { relay, sendRequest } = createClient({ waitUntilUnbound: () => new Promise(() => {}) });

    void relay[method]('7K2M9QXA', BLOB);
    await new Promise(setImmediate);

    expect(sendRequest).not.toHaveBeenCalled();
  },
);
