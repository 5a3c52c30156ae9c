import { execFileSync, execSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Holds Debian's extracted kernel and busybox-static packages. */
const PACKAGE_DIRECTORY = path.join(__dirname, '../../build/usb-guest');

const MODULES_IN_LOAD_ORDER = [
  'usb-common',
  'usbcore',
  'udc-core',
  'dummy_hcd',
  'configfs',
  'libcomposite',
  'usb_f_hid',
  'hid',
  'usbhid',
  'hid-generic',
  'evdev',
  'e1000',
];

export interface GuestImage {
  kernelPath: string;
  initramfsPath: string;
}

function findPackageFile(packageFiles: readonly string[], pathFragment: string): string {
  const relativePath = packageFiles.find((candidate) => candidate.includes(pathFragment));
  if (relativePath === undefined) {
    throw new Error(`No path in ${PACKAGE_DIRECTORY} contains "${pathFragment}"`);
  }
  return path.join(PACKAGE_DIRECTORY, relativePath);
}

/** Packs busybox, the kernel modules, the running Node and `boardDirectory` into an initramfs. */
export function buildGuestImage(boardDirectory: string, outputDirectory: string): GuestImage {
  if (!existsSync(PACKAGE_DIRECTORY)) {
    throw new Error(`${PACKAGE_DIRECTORY} is missing; .ci/run extracts the kernel and busybox there`);
  }
  const packageFiles = readdirSync(PACKAGE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const rootDirectory = path.join(outputDirectory, 'root');
  const copyToGuest = (sourcePath: string, guestPath: string) =>
    cpSync(sourcePath, path.join(rootDirectory, guestPath), { recursive: true, dereference: true });

  copyToGuest(path.join(__dirname, 'init.sh'), 'init');
  copyToGuest(findPackageFile(packageFiles, 'bin/busybox'), 'bin/busybox');
  copyToGuest(boardDirectory, 'opt/bridge');
  copyToGuest(process.execPath, 'bin/node');
  for (const libraryPath of execFileSync('ldd', [process.execPath], { encoding: 'utf8' }).match(/\/\S+/g) ??
    []) {
    copyToGuest(libraryPath, libraryPath);
  }
  MODULES_IN_LOAD_ORDER.forEach((name, index) =>
    copyToGuest(findPackageFile(packageFiles, `/${name}.ko`), `modules/${String(index).padStart(2, '0')}.ko`),
  );

  execSync('find . | cpio --create --format=newc --quiet > ../initramfs.cpio', { cwd: rootDirectory });
  return {
    kernelPath: findPackageFile(packageFiles, 'boot/vmlinuz'),
    initramfsPath: path.join(outputDirectory, 'initramfs.cpio'),
  };
}
