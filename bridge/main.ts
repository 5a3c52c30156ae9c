import { readBridgeConfig } from './bridgeConfig';
import { BridgeController } from './bridgeController';
import { createBridgeServer } from './createBridgeServer';
import type { FirmwareContext } from './firmware/startFirmware';
import { createKeyboardGadget } from './usb/createKeyboardGadget';
import { GadgetDevice } from './usb/gadgetDevice';

/** The firmware's entry point, called by launcher.ts. Resolves when the bridge accepts requests. */
export async function startBridge(firmware: FirmwareContext): Promise<void> {
  const { bridgeName, host, port } = readBridgeConfig(process.env);
  createKeyboardGadget();
  const device = new GadgetDevice('/dev/hidg0');
  device.releaseKeys();
  process.on('exit', () => device.releaseKeys());

  // systemd starts the launcher again after any exit.
  const controller = new BridgeController({ bridgeName, device, firmware, restart: stopBridge });
  const server = createBridgeServer({ getController: () => controller, hostnames: [host] });

  async function stopBridge(): Promise<void> {
    await controller.cancelJob({});
    await server.close();
    process.exit(0);
  }
  process.on('SIGTERM', stopBridge);
  process.on('SIGINT', stopBridge);

  await server.listen({ host, port });
}
