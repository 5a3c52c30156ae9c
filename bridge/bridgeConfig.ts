import { type } from 'arktype';

const environmentSchema = type({
  BRIDGE_NAME: 'string > 0',
  BRIDGE_HOST: type('string.ip.v4').narrow(
    (address, context) => address !== '0.0.0.0' || context.mustBe('the address of one interface'),
  ),
  BRIDGE_PORT: type('string.integer.parse').to('1 <= number <= 65535'),
});

export function readBridgeConfig({
  BRIDGE_NAME,
  BRIDGE_HOST,
  BRIDGE_PORT = '80',
}: Record<string, string | undefined>): { bridgeName: string; host: string; port: number } {
  const values = environmentSchema.assert({ BRIDGE_NAME, BRIDGE_HOST, BRIDGE_PORT });
  return { bridgeName: values.BRIDGE_NAME, host: values.BRIDGE_HOST, port: values.BRIDGE_PORT };
}
