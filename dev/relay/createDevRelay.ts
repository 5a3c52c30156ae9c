import { fastify, type FastifyInstance } from 'fastify';

export interface DevRelay {
  server: FastifyInstance;
}

export async function createDevRelay(_options: { previewOrigin?: string } = {}): Promise<DevRelay> {
  return { server: fastify({ forceCloseConnections: true }) };
}
