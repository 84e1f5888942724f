import type { FileAdapter } from '@turnout/client/platform/files.ts';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files: FileAdapter = {
  async saveDownload({ url, headers, fileName, mediaType }) {
    // The receiving app can read a file after the sheet closes, so the next download deletes it.
    const directory = new Directory(Paths.cache, 'downloads');
    if (directory.exists) directory.delete();
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName });
  },
};
