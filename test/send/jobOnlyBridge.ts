import { fastify, type FastifyInstance } from 'fastify';
import type { BridgeStatus, TypeRequest } from '../../protocol/bridgeApi';

/**
 * Another maker's bridge, as a proxy for `realServer`. It has `jobId`, `job` and `POST /cancel`, but no `bootId`,
 * no `attempt` and no count in the response to a cancel. Its `job` is null until the first chunk.
 */
export async function createJobOnlyBridge(realServer: FastifyInstance): Promise<FastifyInstance> {
  const server = fastify();
  server.get('/status', async () => {
    const { fw, state, job = null } = (await realServer.inject('/status')).json<BridgeStatus>();
    return { fw, state, job };
  });
  server.post<{ Body: TypeRequest }>('/type', async ({ body }) => {
    const payload = { ...body, attempt: undefined };
    return (await realServer.inject({ method: 'POST', url: '/type', payload })).json();
  });
  server.post('/cancel', async () => {
    await realServer.inject({ method: 'POST', url: '/cancel' });
    return { ok: true };
  });
  await server.ready();
  return server;
}
