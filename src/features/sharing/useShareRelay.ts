import { createShareRelay, type ShareRelay } from '../../services/sharing/shareRelay';
import { useAppContext } from '../../state/appContext';

export function useShareRelay(relayUrl: string): ShareRelay {
  const { services, bridgeStores } = useAppContext();
  return createShareRelay({
    relayUrl,
    transport: services.httpTransport,
    waitUntilUnbound: () => bridgeStores.client.waitUntilUnbound(),
  });
}
