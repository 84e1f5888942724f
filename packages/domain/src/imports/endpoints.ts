import { z } from 'zod';
import { binaryBodySchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { idParamsSchema } from '../validation/id.ts';
import { createTextSchema } from '../validation/text.ts';
import {
  activityImportSchema,
  importDetailSchema,
  MAX_FILE_NAME_LENGTH,
  MAX_UPLOAD_BYTES,
} from './activity-import.ts';

export const importEndpoints = {
  createActivityImport: {
    method: 'POST',
    path: '/activity-imports',
    summary: 'Start importing a GPX, TCX or FIT file, gzipped or not, or a ZIP archive of them',
    query: z.object({
      /** Only names the results. The format is read from the bytes. */
      fileName: createTextSchema({
        label: 'File name',
        maxLength: MAX_FILE_NAME_LENGTH,
      }).optional(),
    }),
    body: binaryBodySchema,
    maxBodyBytes: MAX_UPLOAD_BYTES,
    response: importDetailSchema,
  },
  listActivityImports: {
    method: 'GET',
    path: '/activity-imports',
    summary: 'List my imports of the last 30 days, newest first',
    query: pageQuerySchema,
    response: createPageSchema(activityImportSchema),
  },
  getActivityImport: {
    method: 'GET',
    path: '/activity-imports/{id}',
    summary: "Get an import's progress and, once it has ended, what became of each file",
    params: idParamsSchema,
    response: importDetailSchema,
  },
} satisfies EndpointGroup;
