import { createDevBridge } from '../../dev/bridge/createDevBridge';
import type { Endpoint } from '../fakes/inProcessTransport';
import { createTestServices, TEST_BRIDGE_URL } from '../testServices';
import { FaultyTransport } from './faultyTransport';

export const TEST_PAIRING = { ssid: 'Bridge RTW 1', password: 'k7m2-x9qp-4hwd', bridgeName: 'Bridge RTW 1' };

/** Creates services that reach the real bridge server through a network whose faults the test chooses. */
export async function createBridgeServices({ bridgeName }: { bridgeName?: string } = {}) {
  const bridge = await createDevBridge({ bridgeName });
  await bridge.server.ready();
  const httpTransport = new FaultyTransport();
  const setEndpoint = (endpoint: Endpoint) => httpTransport.endpointsByOrigin.set(TEST_BRIDGE_URL, endpoint);
  setEndpoint(bridge.server);
  return { bridge, setEndpoint, services: { ...(await createTestServices()), httpTransport } };
}
