import { fastify, type FastifyInstance } from 'fastify';

export interface DevBridge {
  server: FastifyInstance;
}

export async function createDevBridge(_options: { previewOrigin?: string } = {}): Promise<DevBridge> {
  return { server: fastify({ forceCloseConnections: true }) };
}
