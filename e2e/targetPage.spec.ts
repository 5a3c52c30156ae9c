import type { FastifyInstance } from 'fastify';
import { clickButton, clickControl, expect, test } from './support/fixtures';

async function typeText(server: FastifyInstance, text: string): Promise<unknown> {
  const payload = { os: 'windows', layout: 'de', delayMs: 0, offset: 0, text };
  return (await server.inject({ method: 'POST', url: '/type', payload })).json();
}

test.beforeEach(({ page, bridge }) => page.goto(`${bridge.url}/dev`));

test('the target page shows typed markup as text until it is cleared', async ({ page, bridge }) => {
  await typeText(bridge.server, '<b>RR</b> & Puls');
  await expect(page.locator('#text')).toHaveText('<b>RR</b> & Puls');

  await clickButton(page, 'Clear');

  await expect(page.locator('#text')).toBeEmpty();
});

test('the target page unplugs the USB cable', async ({ page, bridge }) => {
  await clickControl(page, 'switch', /^USB cable/);

  await expect(page.getByRole('status')).toHaveText('USB unplugged');
  expect(await typeText(bridge.server, 'a')).toEqual({ ok: false, error: 'usbDisconnected', typed: 0 });
});
