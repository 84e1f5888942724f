import type { FileAdapter, PickedFile } from '@turnout/client/platform/files.ts';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function toPickedFile({ uri, name, size = 0 }: DocumentPickerAsset): PickedFile {
  const copy = new File(uri);
  return {
    name,
    sizeBytes: size,
    async uploadFile({ url, headers, signal, onProgress }) {
      const response = await copy.upload(url, {
        httpMethod: 'POST',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(1, totalBytes)),
      });
      return response.body;
    },
    deleteCopy() {
      if (copy.exists) copy.delete();
    },
  };
}

export const files: FileAdapter = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return assets?.map(toPickedFile) ?? [];
  },
  async saveDownload({ url, headers, fileName, mediaType }) {
    // The receiving app can read a file after the sheet closes, so the next download deletes it.
    const directory = new Directory(Paths.cache, 'downloads');
    if (directory.exists) directory.delete();
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName });
  },
};
