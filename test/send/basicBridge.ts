import { fastify } from 'fastify';
import { waitForDuration } from '../../bridge/waitForDuration';

/** Another maker's bridge: it has no optional field, no jobs and no `POST /cancel`. */
export async function createBasicBridge() {
  const bridge = { server: fastify(), typedText: '', isBusy: false, offsets: [] as number[] };
  bridge.server.get('/status', async () => ({ fw: '1.2.0', state: 'idle' }));
  bridge.server.post<{ Body: { text: string; offset: number; delayMs: number } }>(
    '/type',
    async ({ body }) => {
      if (bridge.isBusy) {
        return { ok: false, error: 'busy' };
      }
      bridge.offsets.push(body.offset);
      await waitForDuration(body.text.length * body.delayMs);
      bridge.typedText += body.text;
      return { ok: true, typed: body.text.length };
    },
  );
  await bridge.server.ready();
  return bridge;
}
