import { readBridgeConfig } from './bridgeConfig';

test('listens on port 80 by default', () => {
  expect(readBridgeConfig({ BRIDGE_NAME: 'Bridge RTW 1', BRIDGE_HOST: '127.0.0.1' })).toEqual({
    bridgeName: 'Bridge RTW 1',
    host: '127.0.0.1',
    port: 80,
  });
});

test.each([undefined, '', '0.0.0.0', '::'])('refuses BRIDGE_HOST %j, which means every interface', (host) => {
  expect(() => readBridgeConfig({ BRIDGE_NAME: 'Bridge RTW 1', BRIDGE_HOST: host })).toThrow('BRIDGE_HOST');
});
