import type { InjectOptions } from 'fastify';
import { VirtualBoard } from '../dev/bridge/virtualBoard';
import { VirtualHost } from '../dev/bridge/virtualHost';
import { buildTypeRequest } from '../test/typingFixture';
import { createBridgeServer } from './createBridgeServer';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'], advanceTimers: 1 });
afterEach(() => jest.clearAllTimers());
afterAll(() => jest.useRealTimers());

function createServerFixture() {
  const host = new VirtualHost();
  const board = new VirtualBoard('Bridge RTW 1', host);
  const server = createBridgeServer({
    getController: () => board.controller,
    hostnames: ['localhost', '127.0.0.1'],
  });
  const post = async (url: string, payload?: InjectOptions['payload'], headers?: InjectOptions['headers']) =>
    (await server.inject({ method: 'POST', url, payload, headers })).json();
  return {
    host,
    board,
    server,
    post,
    getStatus: async () => (await server.inject('/status')).json(),
    uploadFirmware: (file = board.createFirmwareFile()) =>
      post('/firmware', Buffer.from(file), { 'content-type': 'application/octet-stream' }),
    waitForReport: () => new Promise<void>((resolve) => (host.onReport = resolve)),
  };
}

describe('GET /status', () => {
  test('describes an idle bridge', async () => {
    expect(await createServerFixture().getStatus()).toEqual({
      fw: '1.2.0',
      state: 'idle',
      bridgeName: 'Bridge RTW 1',
      usbConnected: true,
      bootId: expect.any(String),
    });
  });

  test('gives the progress of the latest job', async () => {
    const { post, getStatus } = createServerFixture();

    await post('/type', buildTypeRequest({ jobId: 'job', text: 'a\r\n' }));

    expect((await getStatus()).job).toEqual({ id: 'job', typedCharacterCount: 3 });
  });

  test('reports an unplugged cable', async () => {
    const { host, getStatus } = createServerFixture();
    host.isPluggedIn = false;

    expect((await getStatus()).usbConnected).toBe(false);
  });

  test('forbids caching', async () => {
    const response = await createServerFixture().server.inject('/status');

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('POST /type', () => {
  test('types a request that has only the required fields', async () => {
    const { host, post } = createServerFixture();

    const response = await post('/type', {
      os: 'macos',
      layout: 'de',
      delayMs: 8,
      offset: 0,
      text: 'Übergabe',
    });

    expect(response).toEqual({ ok: true, typed: 8 });
    expect(host.text).toBe('Übergabe');
  });

  test.each([
    ['a Tab', { text: 'ab\t' }, 'untypeableCharacter'],
    ['an Escape', { text: 'ab\u001b' }, 'untypeableCharacter'],
    ['an emoji', { text: 'ab🚑' }, 'untypeableCharacter'],
    ['an unknown os', { os: 'android' }, 'invalidRequest'],
    ['an unknown layout', { layout: 'us' }, 'invalidRequest'],
    ['a negative offset', { offset: -1 }, 'invalidRequest'],
    ['a delayMs over 100', { delayMs: 101 }, 'invalidRequest'],
    ['over 4,096 characters', { text: 'a'.repeat(4097) }, 'invalidRequest'],
    ['a body over 32 KiB', { text: 'a'.repeat(33_000) }, 'tooLarge'],
  ])('types nothing of a request with %s', async (_description, fields, error) => {
    const { host, post } = createServerFixture();

    expect(await post('/type', { ...buildTypeRequest(), ...fields })).toEqual({ ok: false, error });
    expect(host.hidReports).toEqual([]);
  });

  test.each([
    [{ origin: 'https://example.org' }, 'forbidden'],
    [{ origin: 'null' }, 'forbidden'],
    [{ host: 'example.org' }, 'forbidden'],
    [{ 'content-type': 'text/plain' }, 'invalidRequest'],
    [{ 'content-type': 'application/x-www-form-urlencoded' }, 'invalidRequest'],
  ])('types nothing of a request with the header %j', async (headers, error) => {
    const { host, post } = createServerFixture();

    expect(await post('/type', buildTypeRequest(), headers)).toEqual({ ok: false, error });
    expect(host.hidReports).toEqual([]);
  });

  test('does not quote malformed JSON in its response', async () => {
    const { post } = createServerFixture();

    const response = await post('/type', '{"text":"Müller', { 'content-type': 'application/json' });

    expect(response).toEqual({ ok: false, error: 'invalidRequest' });
  });

  test('logs an unexpected error without its message', async () => {
    const { host, post } = createServerFixture();
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    host.writeReport = () => Promise.reject(new TypeError('Müller'));

    expect(await post('/type', buildTypeRequest())).toEqual({ ok: false, error: 'internalError' });
    expect(logError.mock.calls).toEqual([['POST /type failed', { name: 'TypeError' }]]);
  });

  test('refuses a first chunk that is repeated after a restart', async () => {
    const { host, board, post, getStatus } = createServerFixture();
    const request = buildTypeRequest({ jobId: 'job', bootId: (await getStatus()).bootId, text: 'a' });
    await post('/type', request);

    await Promise.all([board.restart(), jest.runAllTimersAsync()]);

    expect(await post('/type', request)).toMatchObject({ error: 'unknownJob' });
    expect(host.text).toBe('a');
  });

  test('finishes the chunk of a client that has disconnected', async () => {
    const { host, server, waitForReport } = createServerFixture();
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    const response = fetch(`${url}/type`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(buildTypeRequest({ text: 'Pupillen isokor', delayMs: 100 })),
    });
    await waitForReport();

    await Promise.all([server.close(), expect(response).rejects.toThrow()]);
    await jest.advanceTimersByTimeAsync(4000);

    expect(host.text).toBe('Pupillen isokor');
  });
});

test.each([{}, { 'content-type': 'application/json' }])(
  'POST /cancel with no body and the headers %j stops typing',
  async (headers) => {
    const { post, waitForReport } = createServerFixture();
    const typing = post('/type', buildTypeRequest({ text: 'a'.repeat(512) }));
    await waitForReport();

    expect(await post('/cancel', undefined, headers)).toEqual({ ok: true });
    expect(await typing).toMatchObject({ ok: false, error: 'cancelled' });
  },
);

describe('POST /firmware', () => {
  test('is refused while typing', async () => {
    const { post, uploadFirmware, waitForReport } = createServerFixture();
    void post('/type', buildTypeRequest({ text: 'a'.repeat(512) }));
    await waitForReport();

    expect(await uploadFirmware()).toEqual({ ok: false, error: 'busy' });
  });

  test('blocks typing until the restart', async () => {
    const { post, uploadFirmware } = createServerFixture();

    await uploadFirmware();

    expect(await post('/type', buildTypeRequest())).toEqual({ ok: false, error: 'busy', typed: 0 });
  });

  test.each([
    [200, 'invalidHeader'],
    [16 * 1024 * 1024 + 1, 'tooLarge'],
  ])('stays idle after refusing %i zero bytes with %s', async (byteCount, error) => {
    const { getStatus, uploadFirmware } = createServerFixture();

    expect(await uploadFirmware(new Uint8Array(byteCount))).toEqual({ ok: false, error });
    expect((await getStatus()).state).toBe('idle');
  });
});
