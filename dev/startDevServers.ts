import { spawn } from 'node:child_process';
import { createDevBridge } from './bridge/createDevBridge';
import { createDevRelay } from './relay/createDevRelay';

const LOOPBACK_HOST = '127.0.0.1';
const EXPO_ARGUMENTS = { browser: ['dev', '--web'], phone: ['--dev-client'] };

/** Starts Metro on `PORT`, and the fake bridge and relay on the two ports after it, all on loopback. */
export async function startDevServers(client: keyof typeof EXPO_ARGUMENTS): Promise<void> {
  const port = Number(process.env.PORT ?? 8081);
  const appUrl = `http://localhost:${port}`;
  const previewOrigins = client === 'browser' ? [appUrl, `http://${LOOPBACK_HOST}:${port}`] : [];
  const bridge = await createDevBridge({ previewOrigins });
  const relay = await createDevRelay({ previewOrigins });
  const bridgeUrl = await bridge.server.listen({ host: LOOPBACK_HOST, port: port + 1 });
  const relayUrl = await relay.server.listen({ host: LOOPBACK_HOST, port: port + 2 });

  console.log(`App:            ${appUrl}`);
  console.log(`Target device:  ${bridgeUrl}/dev`);
  console.log(`Bridge:         ${bridgeUrl}`);
  console.log(`Share relay:    ${relayUrl}`);

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      ...EXPO_ARGUMENTS[client],
      '--localhost',
      '--port',
      String(port),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Without this the CLI downloads DevTools and advertises itself over Bonjour.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_BRIDGE_URL: bridgeUrl,
        EXPO_PUBLIC_RELAY_URL: relayUrl,
      },
    },
  );
  process.on('SIGINT', () => expo.kill());
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', async (exitCode) => {
    await Promise.all([bridge.server.close(), relay.server.close()]);
    process.exit(exitCode ?? 0);
  });
}
