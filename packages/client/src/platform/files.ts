export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  /** With its extension, and with no directory. */
  fileName: string;
  /** Without parameters, such as `text/csv`. */
  mediaType: string;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** Receives the fraction that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface PickedFile {
  name: string;
  /** 0 when the system does not know it. */
  sizeBytes: number;
  /** POSTs the file from disk. Resolves with the response's body, whatever its status. */
  uploadFile: (upload: FileUpload) => Promise<string>;
  /** Present when picking made a temporary copy of the file. */
  deleteCopy?: () => void;
}

export interface FileAdapter {
  /** Offers every file, because the systems know no type for FIT or TCX. Empty if the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
  /** Downloads a file and hands it to the user: in a phone's share sheet, or as a browser download. */
  saveDownload: (download: FileDownload) => Promise<void>;
}
