export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  /** With its extension, and with no directory. */
  fileName: string;
  /** Without parameters, such as `text/csv`. */
  mediaType: string;
}

export interface FileAdapter {
  /** Downloads a file and hands it to the user: in a phone's share sheet, or as a browser download. */
  saveDownload: (download: FileDownload) => Promise<void>;
}
