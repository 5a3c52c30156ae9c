import { createDevBridge } from './createDevBridge';

async function startDevBridge(): Promise<void> {
  const { server } = await createDevBridge();
  const url = await server.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8082) });
  console.log(`Bridge:         ${url}`);
  console.log(`Target device:  ${url}/dev`);
}

void startDevBridge();
