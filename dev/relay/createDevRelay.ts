import { fastifyCors } from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { APP_SHARE_URL, SHARE_LINK_PATH } from '../../protocol/shareApi';
import { createRelayServer } from '../../relay/createRelayServer';
import { InMemoryShareStore } from './inMemoryShareStore';

export interface DevRelay {
  server: FastifyInstance;
  store: InMemoryShareStore;
}

interface DevRelayOptions {
  /** The origins that may call the relay. The link page opens the first in place of the app. */
  previewOrigins?: string[];
  rateLimitPerMinute?: number;
}

/** Creates the real relay server on an in-memory store. */
export async function createDevRelay({
  previewOrigins = [],
  rateLimitPerMinute = 600,
}: DevRelayOptions = {}): Promise<DevRelay> {
  const store = new InMemoryShareStore();
  const server = createRelayServer({
    store,
    rateLimitPerMinute,
    trustedProxies: [],
    appShareUrl: previewOrigins[0] ? previewOrigins[0] + SHARE_LINK_PATH : APP_SHARE_URL,
  });
  server.register(fastifyCors, { origin: previewOrigins, methods: ['GET', 'PUT'] });
  // A browser opens connections in advance, and close() would wait for them.
  server.addHook('preClose', async () => server.server.closeAllConnections());
  return { server, store };
}
