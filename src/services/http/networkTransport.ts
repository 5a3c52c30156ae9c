import type { HttpRequest, HttpResponse, HttpTransport } from './httpTransport';

function getRequestBody({ body }: HttpRequest): string | ArrayBuffer | undefined {
  return body instanceof Uint8Array ? new Uint8Array(body).buffer : body;
}

async function sendWithFetch(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
  const response = await fetch(request.url, {
    method: request.method,
    headers: request.headers,
    body: getRequestBody(request),
    credentials: 'omit',
    // A captive portal's redirect must not carry a request to another host.
    redirect: 'error',
    signal,
  });
  return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
}

/** fetch reports no upload progress. */
function sendWithXmlHttpRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    xhr.responseType = 'arraybuffer';
    // React Native's default is true, unlike a browser's.
    xhr.withCredentials = false;
    for (const [name, value] of Object.entries(request.headers ?? {})) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = (event) => request.onUploadProgress?.(event.loaded / event.total);
    xhr.onload = () => resolve({ status: xhr.status, body: new Uint8Array(xhr.response) });
    xhr.onerror = () => reject(new Error(`${request.method} ${request.url} failed`));
    // React Native reports the system's socket timeout here, even when `xhr.timeout` is 0.
    xhr.ontimeout = () => reject(new Error(`${request.method} ${request.url} timed out`));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(getRequestBody(request));
  });
}

export const networkTransport: HttpTransport = {
  sendRequest(request, signal) {
    return new Promise((resolve, reject) => {
      const rejectAsAborted = (): void => reject(new Error(`${request.method} ${request.url} was aborted`));
      if (signal.aborted) {
        rejectAsAborted();
        return;
      }
      // On Android, expo/fetch's arrayBuffer() never settles after an abort or a failure in the response body.
      signal.addEventListener('abort', rejectAsAborted);
      const send = request.onUploadProgress ? sendWithXmlHttpRequest : sendWithFetch;
      send(request, signal).then(resolve, reject);
    });
  },
};
