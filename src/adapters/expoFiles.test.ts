import { getDocumentAsync } from 'expo-document-picker';
import { type Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService, OutgoingFile } from '../services/files';
import { createExpoFiles } from './expoFiles';

// expo-file-system runs on its own in-memory mock.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const EXPORT_FILE: OutgoingFile = {
  name: 'templates.json',
  mimeType: 'application/json',
  writeContent(appendBytes) {
    appendBytes(new TextEncoder().encode('[1,'));
    appendBytes(new TextEncoder().encode('2]'));
  },
};

let files: FileService;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
  files = createExpoFiles();
});

function listFiles(directory: Directory = Paths.cache): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

function writeCacheFile(relativePath: string, text: string): string {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
}

/** iOS copies the file into an inbox, and Android returns a content URI. Both copy to the cache on request. */
function selectFileInPicker(text: string): void {
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory = true } = {}) => {
    const sourceUri =
      Platform.OS === 'ios' ? writeCacheFile('Inbox/list.csv', text) : 'content://downloads/7';
    const uri = copyToCacheDirectory ? writeCacheFile('DocumentPicker/3f2a.csv', text) : sourceUri;
    return { canceled: false, assets: [{ uri, name: 'list.csv', lastModified: 0 }] };
  });
}

describe('pickFile', () => {
  test('resolves to undefined when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeUndefined();
  });

  test('returns the original name, and a size that the provider did not report', async () => {
    selectFileInPicker('abcdef');

    expect(await files.pickFile()).toMatchObject({ name: 'list.csv', byteCount: 6 });
  });

  test.each([
    [2, 3, 'cde'],
    [4, 10, 'ef'],
    [6, 10, ''],
  ])('reads from offset %d with length %d', async (offset, length, expected) => {
    selectFileInPicker('abcdef');
    const pickedFile = await files.pickFile();

    expect(new TextDecoder().decode(await pickedFile?.readBytes(offset, length))).toBe(expected);
  });

  test('leaves no file after deleteCopy', async () => {
    selectFileInPicker('abcdef');
    const pickedFile = await files.pickFile();

    pickedFile?.deleteCopy();

    expect(listFiles()).toEqual([]);
  });

  test('tolerates deleting a copy that no longer exists', async () => {
    selectFileInPicker('abcdef');
    const pickedFile = await files.pickFile();
    pickedFile?.deleteCopy();

    expect(() => pickedFile?.deleteCopy()).not.toThrow();
  });
});

describe('shareFile', () => {
  test('opens the share sheet with the name and the MIME type', async () => {
    await files.shareFile(EXPORT_FILE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/templates\.json$/), {
      mimeType: 'application/json',
    });
  });

  test('keeps the content readable after the share sheet closes', async () => {
    await files.shareFile(EXPORT_FILE);
    jest.advanceTimersByTime(9 * 60_000);

    expect(listFiles().map((file) => file.textSync())).toEqual(['[1,2]']);
  });

  test('deletes the file ten minutes after the share sheet closes', async () => {
    await files.shareFile(EXPORT_FILE);
    jest.advanceTimersByTime(10 * 60_000);

    expect(listFiles()).toEqual([]);
  });

  test('does not overwrite an earlier file of the same name', async () => {
    await files.shareFile(EXPORT_FILE);
    await files.shareFile(EXPORT_FILE);

    expect(listFiles()).toHaveLength(2);
  });

  test('replaces characters that are invalid in a file URI', async () => {
    await files.shareFile({ ...EXPORT_FILE, name: 'Übergabe RTW/NEF [2].json' });

    expect(listFiles().map((file) => file.name)).toEqual(['Übergabe RTW_NEF _2_.json']);
  });

  test('neither shares nor keeps a partly written file', async () => {
    const failingFile = { ...EXPORT_FILE, writeContent: () => Promise.reject(new Error('Disk full')) };

    await expect(files.shareFile(failingFile)).rejects.toThrow('Disk full');

    expect(shareAsync).not.toHaveBeenCalled();
    expect(listFiles()).toEqual([]);
  });

  test('deletes the file when the share sheet does not open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing in progress'));

    await expect(files.shareFile(EXPORT_FILE)).rejects.toThrow('Sharing in progress');

    expect(listFiles()).toEqual([]);
  });
});

test('deletes the leftovers of an earlier process at launch', async () => {
  await files.shareFile(EXPORT_FILE);
  writeCacheFile('DocumentPicker/9c1d.csv', 'abc');

  createExpoFiles();

  expect(listFiles()).toEqual([]);
});
