import { contract } from '@turnout/domain/api/contract.ts';
import { errorBodySchema } from '@turnout/domain/api/endpoint.ts';
import { toAuthHeaders } from '@turnout/domain/api/protocol.ts';
import { buildPath } from '@turnout/domain/api/request.ts';
import { activityImportSchema, MAX_UPLOAD_BYTES } from '@turnout/domain/imports/activity-import.ts';
import { z } from 'zod';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import type { SessionServices } from '../../core/session/services.ts';
import type { FileUpload, PickedFile } from '../../platform/files.ts';

const responseSchema = z.union([activityImportSchema, errorBodySchema]);

/** Starts the import of `file` and returns its id. Rejects with a message for the user. */
export async function uploadActivityFile(
  { platform, token, queryClient }: SessionServices,
  file: PickedFile,
  controls: Pick<FileUpload, 'onProgress' | 'signal'>,
): Promise<string> {
  if (file.sizeBytes > MAX_UPLOAD_BYTES) {
    throw new Error(
      'This is over the limit of 2 GB. Take out its photos and videos, and zip it again.',
    );
  }
  const path = buildPath(contract.createActivityImport, { query: { fileName: file.name } });
  const headers = { ...toAuthHeaders(token), 'content-type': 'application/octet-stream' };
  const response = await file
    .uploadFile({ ...controls, url: platform.serverUrl + path, headers })
    .then((body) => responseSchema.parse(JSON.parse(body)))
    .catch((cause: unknown) => {
      throw new Error('You need a connection to import a file. Check it and try again.', { cause });
    });
  if ('code' in response) throw new Error(response.message);
  void invalidateEndpoints(queryClient, ['listActivityImports']);
  return response.id;
}
