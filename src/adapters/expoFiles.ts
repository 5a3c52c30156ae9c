import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService, OutgoingFile, PickedFile } from '../services/files';

const TEMPORARY_DIRECTORY_NAME = 'transfers';
/** The cache directory into which expo-document-picker copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** `shareAsync` resolves when the share sheet closes. A mail, Bluetooth or cloud app reads the file later. */
const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

/** Path separators, and characters that Android rejects in a file URI, are among these. */
const UNSAFE_NAME_CHARACTERS = /[^\p{L}\p{N} ._()-]/gu;

function deleteTemporaryDirectory(directory: Directory): void {
  try {
    directory.delete();
  } catch {
    // The system may have purged the cache already. Any other leftover is deleted at the next launch.
  }
}

function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function writeOutgoingFile(outgoingFile: OutgoingFile, directory: Directory): Promise<File> {
  const file = new File(directory, outgoingFile.name.replace(UNSAFE_NAME_CHARACTERS, '_'));
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await outgoingFile.writeContent((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
  return file;
}

/** Also deletes the temporary files that an earlier process left behind. */
export function createExpoFiles(): FileService {
  const rootDirectory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  let directoryCount = 0;

  deleteTemporaryDirectory(rootDirectory);
  deleteTemporaryDirectory(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));

  function createTemporaryDirectory(): Directory {
    directoryCount += 1;
    const directory = new Directory(rootDirectory, String(directoryCount));
    directory.create({ intermediates: true, overwrite: true });
    return directory;
  }

  async function pickFile(): Promise<PickedFile | undefined> {
    // A content:// stream on Android may not be seekable, so it is copied. iOS always returns a copy; with
    // this option it would make a second one and leave the first behind.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
    const asset = assets?.[0];
    if (!asset) {
      return undefined;
    }
    const directory = createTemporaryDirectory();
    const copy = new File(directory, 'picked');
    await new File(asset.uri).move(copy);
    return {
      name: asset.name,
      // `asset.size` is missing when an Android provider does not report it.
      byteCount: copy.size,
      readBytes: async (offset, length) => readFileRange(copy, offset, length),
      deleteCopy: () => deleteTemporaryDirectory(directory),
    };
  }

  async function shareFile(outgoingFile: OutgoingFile): Promise<void> {
    const directory = createTemporaryDirectory();
    try {
      const file = await writeOutgoingFile(outgoingFile, directory);
      await shareAsync(file.uri, { mimeType: outgoingFile.mimeType });
    } catch (error) {
      deleteTemporaryDirectory(directory);
      throw error;
    }
    setTimeout(() => deleteTemporaryDirectory(directory), SHARED_FILE_LIFETIME_MS);
  }

  return { pickFile, shareFile };
}
