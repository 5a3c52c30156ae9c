import { type HttpRequest, sendRequestWithTimeout } from './httpTransport';
import { networkTransport } from './networkTransport';

const STATUS_REQUEST: HttpRequest = { method: 'GET', url: 'http://127.0.0.1:8082/status' };
const UPLOAD_REQUEST: HttpRequest = {
  method: 'POST',
  url: 'http://127.0.0.1:8082/firmware',
  headers: { 'Content-Type': 'application/octet-stream' },
  body: Uint8Array.of(0, 1, 2, 3).subarray(1, 3),
  onUploadProgress: () => undefined,
};

class FakeXmlHttpRequest {
  status = 0;
  response = new ArrayBuffer(0);
  withCredentials = true;
  upload: { onprogress?: (event: { loaded: number; total: number }) => void } = {};
  onload?: () => void;
  onerror?: () => void;
  ontimeout?: () => void;
  open = jest.fn();
  setRequestHeader = jest.fn();
  send = jest.fn();
  abort = jest.fn();
}

const fetchMock = jest.spyOn(globalThis, 'fetch');
let xhr: FakeXmlHttpRequest;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  fetchMock.mockReset().mockResolvedValue(new Response(Uint8Array.of(7), { status: 409 }));
  xhr = new FakeXmlHttpRequest();
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
});

function sendRequest(request: HttpRequest) {
  return sendRequestWithTimeout(networkTransport, request, 3000);
}

test('returns an error status as a response', async () => {
  expect(await sendRequest(STATUS_REQUEST)).toEqual({
    kind: 'response',
    status: 409,
    body: Uint8Array.of(7),
  });
});

test('sends no cookies and follows no redirect', async () => {
  await sendRequest(STATUS_REQUEST);

  expect(fetchMock.mock.lastCall?.[1]).toMatchObject({ credentials: 'omit', redirect: 'error' });
});

test('reports a failed connection as a network error', async () => {
  fetchMock.mockRejectedValue(new Error('fetch failed'));

  expect(await sendRequest(STATUS_REQUEST)).toEqual({ kind: 'networkError' });
});

test('times out when the response body never settles', async () => {
  fetchMock.mockResolvedValue(new Response(new ReadableStream()));

  const result = sendRequest(STATUS_REQUEST);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toEqual({ kind: 'timeout' });
});

describe('with upload progress', () => {
  test('sends only the bytes of a view into a larger buffer', () => {
    void sendRequest(UPLOAD_REQUEST);

    expect(new Uint8Array(xhr.send.mock.lastCall[0])).toEqual(Uint8Array.of(1, 2));
  });

  test('sends the headers and no cookies', () => {
    void sendRequest(UPLOAD_REQUEST);

    expect(xhr.setRequestHeader).toHaveBeenCalledWith('Content-Type', 'application/octet-stream');
    expect(xhr.withCredentials).toBe(false);
  });

  test('reports the uploaded fraction', () => {
    const onUploadProgress = jest.fn();
    void sendRequest({ ...UPLOAD_REQUEST, onUploadProgress });

    xhr.upload.onprogress?.({ loaded: 1, total: 4 });

    expect(onUploadProgress).toHaveBeenCalledWith(0.25);
  });

  test('returns the response', async () => {
    const result = sendRequest(UPLOAD_REQUEST);

    Object.assign(xhr, { status: 200, response: Uint8Array.of(7).buffer }).onload?.();

    expect(await result).toEqual({ kind: 'response', status: 200, body: Uint8Array.of(7) });
  });

  test.each(['onerror', 'ontimeout'] as const)('reports %s as a network error', async (handlerName) => {
    const result = sendRequest(UPLOAD_REQUEST);

    xhr[handlerName]?.();

    expect(await result).toEqual({ kind: 'networkError' });
  });

  test('aborts the upload at the timeout', async () => {
    const result = sendRequest(UPLOAD_REQUEST);

    jest.advanceTimersByTime(3000);

    expect(await result).toEqual({ kind: 'timeout' });
    expect(xhr.abort).toHaveBeenCalledTimes(1);
  });

  test('sends nothing when the signal has already aborted', async () => {
    await expect(networkTransport.sendRequest(UPLOAD_REQUEST, AbortSignal.abort())).rejects.toThrow(
      'aborted',
    );

    expect(xhr.send).not.toHaveBeenCalled();
  });
});
