import type { FileService, PickedFile } from '../../src/services/files';

function wrapBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    // A browser reads the user's file directly and makes no copy.
    deleteCopy: () => undefined,
  };
}

export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] && wrapBrowserFile(input.files[0]));
      input.oncancel = () => resolve(undefined);
      input.click();
    }),

  async shareFile(file) {
    const parts: BlobPart[] = [];
    await file.writeContent((bytes) => parts.push(new Uint8Array(bytes)));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: file.mimeType }));
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
