import type { FileAdapter, FileUpload } from '@turnout/client/platform/files.ts';
import { chooseFiles } from './choose-files.ts';

/** Safari reads the blob only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** `fetch` reports no upload progress. */
function uploadFile(file: File, { url, headers, signal, onProgress }: FileUpload): Promise<string> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / Math.max(1, total));
    request.onload = () => resolve(request.responseText);
    request.onerror = () => reject(new Error(`POST ${url} failed`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(file);
  });
}

export const files: FileAdapter = {
  async pickFiles() {
    const chosenFiles = await chooseFiles({ multiple: true });
    return chosenFiles.map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      uploadFile: (upload) => uploadFile(file, upload),
    }));
  },
  async saveDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(await response.blob());
    anchor.download = fileName;
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
  },
};
