import { buildTypeRequest } from '../../test/typingFixture';
import { createDevBridge } from './createDevBridge';

const PREVIEW_ORIGINS = ['http://localhost:8081', 'http://127.0.0.1:8081'];

afterEach(() => jest.useRealTimers());

test('GET /dev/target returns the text and the reports that the host received', async () => {
  const { server } = await createDevBridge();

  await server.inject({ method: 'POST', url: '/type', payload: buildTypeRequest({ text: 'ü' }) });

  expect((await server.inject('/dev/target')).json()).toEqual({
    text: 'ü',
    hidReports: ['00002f0000000000', '0000000000000000'],
  });
});

test('the virtual host uses the layout that the request names', async () => {
  const { server, host } = await createDevBridge();
  const payload = buildTypeRequest({ os: 'macos', swapIsoKeys: true, text: '<@' });

  await server.inject({ method: 'POST', url: '/type', payload });

  expect(host.text).toBe('<@');
});

test.each([
  ['http://localhost:8081', 204],
  ['http://127.0.0.1:8081', 204],
  ['http://localhost:3000', 403],
])('answers a preflight from %s with %i', async (origin, expectedStatus) => {
  const { server } = await createDevBridge({ previewOrigins: PREVIEW_ORIGINS });
  const headers = { origin, 'access-control-request-method': 'POST' };

  const response = await server.inject({ method: 'OPTIONS', url: '/type', headers });

  expect(response.statusCode).toBe(expectedStatus);
});

test.each([
  ['bridge-1.3.0.fw', '1.3.0'],
  ['crashes-at-start.fw', '1.2.0'],
])('restarts after the sample %s with version %s', async (fileName, expectedVersion) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { server } = await createDevBridge();
  const { rawPayload: payload } = await server.inject(`/dev/firmware/${fileName}`);
  const headers = { 'content-type': 'application/octet-stream' };

  const response = await server.inject({ method: 'POST', url: '/firmware', headers, payload });
  await jest.runAllTimersAsync();

  expect(response.json()).toEqual({ ok: true });
  expect((await server.inject('/status')).json()).toMatchObject({ fw: expectedVersion, state: 'idle' });
});
