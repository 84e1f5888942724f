// The native side of expo-document-picker, and of expo-file-system's uploads over real HTTP.
import { jest } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';
import { nodeFetch } from '../support/node-fetch.ts';

let pickedAssets = null;

installExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: async () => ({ canceled: pickedAssets === null, assets: pickedAssets }),
});

async function startUpload(url, file, { httpMethod: method, headers }) {
  const response = await nodeFetch(url, { method, headers, body: await file.bytes() });
  return { body: await response.text(), status: response.status, headers: {} };
}

/** Makes the picker return this file, and returns the picker's copy of it. */
export async function offerDocument(name, text) {
  // jest-expo finds a package's mock only when the package itself makes the first lookup.
  const { File, Paths } = jest.requireActual('expo-file-system');
  const { FileSystemUploadTask } = jest
    .requireMock('expo-modules-core')
    .requireNativeModule('FileSystem');
  FileSystemUploadTask.prototype.start = startUpload;

  const copy = new File(Paths.cache, name);
  await copy.write(text);
  pickedAssets = [{ uri: copy.uri, name, size: text.length }];
  return copy;
}
