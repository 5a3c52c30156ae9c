import { errorCodes, fastify, type FastifyError, type FastifyInstance } from 'fastify';
import {
  type BridgeErrorCode,
  cancelRequestSchema,
  FIRMWARE_CONTENT_TYPE,
  JSON_CONTENT_TYPE,
  typeRequestSchema,
} from '../protocol/bridgeApi';
import { MAX_FIRMWARE_FILE_BYTES } from '../protocol/firmware';
import type { BridgeController } from './bridgeController';
import { BridgeError } from './bridgeError';

const MAX_JSON_BODY_BYTES = 32 * 1024;

/** Ends an upload whose client has left the Wi-Fi. It limits receiving a request, not typing it. */
const REQUEST_TIMEOUT_MS = 180_000;

const HTTP_STATUS_BY_ERROR: Record<BridgeErrorCode, number> = {
  invalidRequest: 400,
  untypeableCharacter: 400,
  invalidHeader: 400,
  unsupportedFormat: 400,
  lengthMismatch: 400,
  digestMismatch: 400,
  invalidSignature: 400,
  forbidden: 403,
  busy: 409,
  cancelled: 409,
  superseded: 409,
  offsetGap: 409,
  unknownJob: 409,
  capsLockOn: 409,
  tooLarge: 413,
  internalError: 500,
  usbDisconnected: 503,
};

interface BridgeServerOptions {
  getController: () => BridgeController;
  /** Any other name in the `Host` header indicates DNS rebinding. */
  hostnames: readonly string[];
  /** Browsers send `Origin` with each POST and the app never does, so by default no origin is allowed. */
  isOriginAllowed?: (origin: string, host: string) => boolean;
}

function describeError(error: FastifyError | BridgeError): { status: number; code: BridgeErrorCode } {
  if (error instanceof BridgeError) {
    return { status: HTTP_STATUS_BY_ERROR[error.code], code: error.code };
  }
  const status = error.statusCode ?? HTTP_STATUS_BY_ERROR.internalError;
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return { status, code: 'tooLarge' };
  }
  return { status, code: status < 500 ? 'invalidRequest' : 'internalError' };
}

export function createBridgeServer({
  getController,
  hostnames,
  isOriginAllowed = () => false,
}: BridgeServerOptions): FastifyInstance {
  const server = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
  });

  // A web page can post text/plain without a CORS preflight.
  server.removeContentTypeParser('text/plain');
  server.addContentTypeParser(FIRMWARE_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  // `POST /cancel` needs no body, but the default parser refuses an empty one.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(JSON_CONTENT_TYPE, { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );

  server.addHook('onRequest', async ({ headers: { origin }, host, hostname }, reply) => {
    reply.header('cache-control', 'no-store');
    if (!hostnames.includes(hostname) || (origin !== undefined && !isOriginAllowed(origin, host))) {
      throw new BridgeError('forbidden');
    }
  });

  server.setErrorHandler<FastifyError | BridgeError>((error, request, reply) => {
    const { status, code } = describeError(error);
    if (code === 'internalError') {
      // The message is left out because it could quote the request's text.
      console.error(`${request.method} ${request.routeOptions.url} failed`, {
        name: error.name,
        code: error.code,
      });
    }
    return reply.code(status).send({ ok: false, error: code });
  });

  server.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ ok: false, error: 'invalidRequest' }),
  );

  server.get('/status', () => getController().getStatus());

  server.post('/type', async ({ body }, reply) => {
    if (!typeRequestSchema.allows(body)) {
      throw new BridgeError('invalidRequest');
    }
    const result = await getController().typeChunk(body);
    reply.code(result.ok ? 200 : HTTP_STATUS_BY_ERROR[result.error]);
    return result;
  });

  server.post('/cancel', async ({ body = {} }) => {
    if (!cancelRequestSchema.allows(body)) {
      throw new BridgeError('invalidRequest');
    }
    return { ok: true, job: await getController().cancelJob(body) };
  });

  server.post('/firmware', { bodyLimit: MAX_FIRMWARE_FILE_BYTES }, async ({ body }) => {
    if (!Buffer.isBuffer(body)) {
      throw new BridgeError('invalidRequest');
    }
    await getController().updateFirmware(body);
    return { ok: true };
  });

  return server;
}
