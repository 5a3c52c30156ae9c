import { fastifyCors } from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createBridgeServer } from '../../bridge/createBridgeServer';
import { typeRequestSchema } from '../../protocol/bridgeApi';
import { addDevRoutes, isDevRequest, type LoggedRequest } from './devRoutes';
import type { SampleFirmwareOptions } from './sampleFirmware';
import { VirtualBoard } from './virtualBoard';
import { VirtualHost } from './virtualHost';

export interface DevBridge {
  server: FastifyInstance;
  host: VirtualHost;
  /** Each POST to the bridge's API, oldest first. */
  requestLog: LoggedRequest[];
  /** Stops typing, drops requests for a moment, and forgets every job. Resolves when the bridge is back. */
  restart: () => Promise<void>;
  /** Returns a firmware file, by default a valid one of version 1.3.0. */
  createFirmwareFile: (options?: SampleFirmwareOptions) => Uint8Array;
}

/** Creates the real bridge server, typing into a virtual host. */
export async function createDevBridge({
  previewOrigins = [],
  bridgeName = 'Bridge RTW 1',
}: { previewOrigins?: string[]; bridgeName?: string } = {}): Promise<DevBridge> {
  const host = new VirtualHost();
  const board = new VirtualBoard(bridgeName, host);
  const requestLog: LoggedRequest[] = [];
  const server = createBridgeServer({
    getController: () => board.controller,
    hostnames: ['127.0.0.1', 'localhost'],
    isOriginAllowed: (origin, ownHost) => previewOrigins.includes(origin) || origin === `http://${ownHost}`,
  });
  await server.register(fastifyCors, { origin: previewOrigins });

  server.addHook('onRequest', async (request, reply) => {
    if (board.isRestarting && !isDevRequest(request)) {
      reply.hijack().raw.destroy();
    }
  });

  server.addHook('preHandler', (request, _reply, done) => {
    const { method, url, body } = request;
    if (method === 'POST' && !isDevRequest(request)) {
      requestLog.push({ method, path: url, body: Buffer.isBuffer(body) ? { byteCount: body.length } : body });
    }
    // The virtual host runs whichever operating system the app has selected.
    if (board.controller.state === 'idle' && typeRequestSchema.allows(body)) {
      host.target = { os: body.os, swapIsoKeys: body.swapIsoKeys };
    }
    done();
  });

  addDevRoutes(server, { board, host, requestLog });

  return {
    server,
    host,
    requestLog,
    restart: () => board.restart(),
    createFirmwareFile: (options) => board.createFirmwareFile(options),
  };
}
