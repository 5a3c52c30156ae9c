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
    for (const [name, value] of Object.entries(request.headers ?? {})) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = (event) => request.onUploadProgress?.(event.loaded / event.total);
    xhr.onload = () => resolve({ status: xhr.status, body: new Uint8Array(xhr.response) });
    xhr.onerror = () => reject(new Error(`${request.method} ${request.url} failed`));
    xhr.onabort = () => reject(new Error(`${request.method} ${request.url} was aborted`));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(getRequestBody(request));
  });
}

export const networkTransport: HttpTransport = {
  sendRequest: (request, signal) =>
    request.onUploadProgress ? sendWithXmlHttpRequest(request, signal) : sendWithFetch(request, signal),
};
