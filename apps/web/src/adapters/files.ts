import type { FileAdapter } from '@turnout/client/platform/files.ts';

/** Safari reads the blob only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const files: FileAdapter = {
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
