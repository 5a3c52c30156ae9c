import { fastifyRateLimit } from '@fastify/rate-limit';
import { fastify, type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import {
  MAX_SHARE_BYTES,
  SHARE_CODE_PATTERN,
  SHARE_CONTENT_TYPE,
  SHARE_LINK_PATH,
} from '../protocol/shareApi';
import { logFailure } from './log';
import { renderSharePage } from './sharePage';
import type { ShareStore } from './shareStore';

export interface RelayServerOptions {
  store: ShareStore;
  rateLimitPerMinute: number;
  /** The peers whose X-Forwarded-For header names the client: addresses, CIDR ranges or `loopback`. */
  trustedProxies: string[];
  /** The URL that the link page opens, with the link's fragment appended. */
  appShareUrl: string;
}

const REQUEST_TIMEOUT_MS = 30_000;
const SHARE_CODE = new RegExp(`^${SHARE_CODE_PATTERN}$`);

const COMMON_HEADERS = {
  // The HTTP clients of both phone platforms cache on disk unless the response forbids it.
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const ERRORS_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  409: 'code_in_use',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
  503: 'unavailable',
  507: 'storage_full',
};

function sendError(reply: FastifyReply, status: number): FastifyReply {
  return reply.code(status).send({ error: ERRORS_BY_STATUS[status] ?? 'invalid_request' });
}

async function registerShareRoutes(
  server: FastifyInstance,
  { store, rateLimitPerMinute }: RelayServerOptions,
): Promise<void> {
  await server.register(fastifyRateLimit, { max: rateLimitPerMinute, timeWindow: 60_000 });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(SHARE_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.put<{ Params: { code: string }; Body: Buffer | undefined }>(
    '/shares/:code',
    async ({ params, body }, reply) => {
      if (!SHARE_CODE.test(params.code) || !body?.length) {
        return sendError(reply, 400);
      }
      const result = await store.putShare(params.code, body);
      switch (result.kind) {
        case 'stored':
          return { expiresAt: result.expiresAt.toISOString() };
        case 'conflict':
          return sendError(reply, 409);
        case 'full':
          return sendError(reply, 507);
      }
    },
  );

  server.get<{ Params: { code: string } }>(
    '/shares/:code',
    // Fastify's automatic HEAD route would run this handler, and so delete the share.
    { exposeHeadRoute: false },
    async ({ params }, reply) => {
      const ciphertext = SHARE_CODE.test(params.code) ? await store.takeShare(params.code) : undefined;
      return ciphertext ? reply.type(SHARE_CONTENT_TYPE).send(ciphertext) : sendError(reply, 404);
    },
  );
}

export function createRelayServer(options: RelayServerOptions): FastifyInstance {
  // Fastify's logger stays off: its request lines hold the share code and the client's address.
  const server = fastify({
    bodyLimit: MAX_SHARE_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
  });

  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(COMMON_HEADERS);
  });
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404));
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error.statusCode !== undefined && error.statusCode < 500) {
      return sendError(reply, error.statusCode);
    }
    logFailure(`${request.method} ${request.routeOptions.url}`, error);
    return sendError(reply, 503);
  });

  server.get('/health', async () => {
    await options.store.checkHealth();
    return { status: 'ok' };
  });

  const sharePage = renderSharePage(options.appShareUrl);
  server.get(SHARE_LINK_PATH, (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', sharePage.contentSecurityPolicy)
      .send(sharePage.html),
  );

  server.register(registerShareRoutes, options);
  return server;
}
