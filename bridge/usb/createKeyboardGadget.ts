import { existsSync, mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const GADGET_DIRECTORY = '/sys/kernel/config/usb_gadget/bridge';
const CONTROLLER_DIRECTORY = '/sys/class/udc';

/** The boot keyboard of the USB HID specification. */
const REPORT_DESCRIPTOR = [
  // Application collection: Generic Desktop, Keyboard
  [0x05, 0x01, 0x09, 0x06, 0xa1, 0x01],
  // Input: 8 modifier bits
  [0x05, 0x07, 0x19, 0xe0, 0x29, 0xe7, 0x15, 0x00, 0x25, 0x01, 0x75, 0x01, 0x95, 0x08, 0x81, 0x02],
  // Input: 1 reserved byte
  [0x95, 0x01, 0x75, 0x08, 0x81, 0x01],
  // Output: 5 LED bits and 3 bits of padding
  [0x95, 0x05, 0x75, 0x01, 0x05, 0x08, 0x19, 0x01, 0x29, 0x05, 0x91, 0x02],
  [0x95, 0x01, 0x75, 0x03, 0x91, 0x01],
  // Input: 6 keys, with usages from 0x00 to 0x65
  [0x95, 0x06, 0x75, 0x08, 0x15, 0x00, 0x25, 0x65, 0x05, 0x07, 0x19, 0x00, 0x29, 0x65, 0x81, 0x00],
  // End of collection
  [0xc0],
].flat();

const GADGET_ATTRIBUTES = {
  // Linux Foundation, Multifunction Composite Gadget
  idVendor: '0x1d6b',
  idProduct: '0x0104',
  'strings/0x409/manufacturer': 'Emergency Incident Report',
  'strings/0x409/product': 'Bridge Keyboard',
  'configs/c.1/MaxPower': '100',
  // Boot interface, keyboard
  'functions/hid.usb0/subclass': '1',
  'functions/hid.usb0/protocol': '1',
  // Keeps only the latest LED report, where an OUT endpoint would queue them.
  'functions/hid.usb0/no_out_endpoint': '1',
  'functions/hid.usb0/report_length': '8',
  'functions/hid.usb0/report_desc': Uint8Array.from(REPORT_DESCRIPTOR),
};

/** Creates `/dev/hidg0` through configfs. The gadget outlives the process, so finished steps are skipped. */
export function createKeyboardGadget(): void {
  const functionLink = path.join(GADGET_DIRECTORY, 'configs/c.1/hid.usb0');
  if (!existsSync(functionLink)) {
    for (const [attribute, value] of Object.entries(GADGET_ATTRIBUTES)) {
      const attributePath = path.join(GADGET_DIRECTORY, attribute);
      mkdirSync(path.dirname(attributePath), { recursive: true });
      writeFileSync(attributePath, value);
    }
    symlinkSync(path.join(GADGET_DIRECTORY, 'functions/hid.usb0'), functionLink);
  }

  const bindingPath = path.join(GADGET_DIRECTORY, 'UDC');
  if (readFileSync(bindingPath, 'utf8').trim() === '') {
    const [controllerName] = readdirSync(CONTROLLER_DIRECTORY);
    if (controllerName === undefined) {
      throw new Error(`${CONTROLLER_DIRECTORY} is empty: no USB port is in peripheral mode`);
    }
    writeFileSync(bindingPath, controllerName);
  }
}
