import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionServices } from '../../core/session/services.ts';
import { createSessionScoped } from '../../core/session/session-scoped.ts';
import type { PickedFile } from '../../platform/files.ts';
import { uploadActivityFile } from './upload.ts';

interface UploaderState {
  upload: { fileName: string; percent: number } | null;
  /** The files of the latest choice that did not reach the server. */
  failures: { fileName: string; reason: string }[];
}

interface Uploader {
  store: StoreApi<UploaderState>;
  /** Uploads one file at a time, and returns the ids of the imports that started. */
  uploadFiles: (files: PickedFile[]) => Promise<string[]>;
  cancelUploads: () => void;
}

/** Belongs to the session, so that an upload continues when its screen closes. */
export const getUploader = createSessionScoped(createUploader);

function createUploader(session: SessionServices): Uploader {
  const store = createStore<UploaderState>(() => ({ upload: null, failures: [] }));
  let controller = new AbortController();
  const cancelUploads = (): void => controller.abort();
  session.signal.addEventListener('abort', cancelUploads);

  async function uploadFiles(files: PickedFile[]): Promise<string[]> {
    controller = new AbortController();
    const { signal } = controller;
    const importIds: string[] = [];
    const failures: UploaderState['failures'] = [];
    for (const file of files) {
      const reportProgress = (fraction: number): void =>
        store.setState({
          upload: { fileName: file.name, percent: Math.floor(fraction * 100) },
          failures: [],
        });
      try {
        reportProgress(0);
        importIds.push(
          await uploadActivityFile(session, file, { onProgress: reportProgress, signal }),
        );
      } catch (error) {
        if (signal.aborted) break;
        failures.push({ fileName: file.name, reason: error instanceof Error ? error.message : '' });
      }
    }
    store.setState({ upload: null, failures });
    for (const file of files) file.deleteCopy?.();
    return importIds;
  }

  return { store, uploadFiles, cancelUploads };
}
