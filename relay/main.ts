import { readRelayConfig } from './config';
import { startRelay } from './startRelay';

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runRelay(): Promise<void> {
  const { url, stopRelay } = await startRelay(readRelayConfig(process.env));
  const stopSignal = waitForStopSignal();
  console.log(`Share relay listening on ${url}`);
  await stopSignal;
  await stopRelay();
  console.log('Share relay stopped');
}

runRelay().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
