import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { BridgeError } from '../../bridge/bridgeError';
import { FIRMWARE_CONTENT_TYPE } from '../../protocol/bridgeApi';
import type { SampleFirmwareOptions } from './sampleFirmware';
import type { VirtualBoard } from './virtualBoard';
import type { VirtualHost } from './virtualHost';

const VISIBLE_REQUEST_COUNT = 20;

const PAGE_FILES = [
  { url: '/dev', fileName: 'targetPage.html', contentType: 'text/html' },
  { url: '/dev/targetPage.css', fileName: 'targetPage.css', contentType: 'text/css' },
  { url: '/dev/targetPage.js', fileName: 'targetPage.js', contentType: 'text/javascript' },
];

const SAMPLES_BY_FILE_NAME: Record<string, SampleFirmwareOptions> = {
  'bridge-1.3.0.fw': { version: '1.3.0' },
  'crashes-at-start.fw': { version: '1.4.0', crashesAtStart: true },
  'foreign-signature.fw': { version: '1.4.0', hasForeignSignature: true },
};

const hostChangesSchema = type({ '+': 'reject', 'isPluggedIn?': 'boolean', 'isCapsLockOn?': 'boolean' });

export interface LoggedRequest {
  method: string;
  path: string;
  /** The parsed JSON, or `{ byteCount }` for a firmware file. */
  body: unknown;
}

export function isDevRequest(request: FastifyRequest): boolean {
  return request.url.startsWith('/dev');
}

/** Adds the target device's page and the endpoints behind it. */
export function addDevRoutes(
  server: FastifyInstance,
  { board, host, requestLog }: { board: VirtualBoard; host: VirtualHost; requestLog: LoggedRequest[] },
): void {
  for (const { url, fileName, contentType } of PAGE_FILES) {
    server.get(url, (_request, reply) => {
      reply.type(`${contentType}; charset=utf-8`);
      return readFile(path.join(__dirname, fileName));
    });
  }

  server.get('/dev/state', async () => ({
    status: await board.controller.getStatus(),
    isRestarting: board.isRestarting,
    isCapsLockOn: host.isCapsLockOn,
    os: host.target.os,
    text: host.text,
    requests: requestLog.slice(-VISIBLE_REQUEST_COUNT),
  }));

  server.get('/dev/requests', async () => requestLog);

  server.get('/dev/target', async () => ({ text: host.text, hidReports: host.hidReports }));

  server.patch('/dev/target', async ({ body }) => {
    if (!hostChangesSchema.allows(body)) {
      throw new BridgeError('invalidRequest');
    }
    Object.assign(host, body);
    return { ok: true };
  });

  server.delete('/dev/target', async () => {
    host.clear();
    requestLog.length = 0;
    return { ok: true };
  });

  for (const [fileName, options] of Object.entries(SAMPLES_BY_FILE_NAME)) {
    server.get(`/dev/firmware/${fileName}`, async (_request, reply) => {
      reply.type(FIRMWARE_CONTENT_TYPE);
      return Buffer.from(board.createFirmwareFile(options));
    });
  }
}
