import type { EndpointName, InputOf } from '@turnout/domain/api/contract.ts';
import { operations } from '@turnout/domain/api/operations.ts';
import { toAuthHeaders } from '@turnout/domain/api/protocol.ts';
import { buildPath } from '@turnout/domain/api/request.ts';
import type { SessionServices } from './session/services.ts';

type FileEndpointName = {
  [Name in EndpointName]: (typeof operations)[Name] extends { responseMediaType: string }
    ? Name
    : never;
}[EndpointName];

/** Hands an endpoint's response to the user as a file. Rejects with a message for the user. */
export async function downloadFile<Name extends FileEndpointName>(
  { platform, token }: SessionServices,
  name: Name,
  input: InputOf<Name>,
  fileName: string,
): Promise<void> {
  const operation = operations[name];
  try {
    await platform.files.saveDownload({
      url: platform.serverUrl + buildPath(operation, input),
      headers: toAuthHeaders(token),
      // `fileName` can hold users' text, and these characters are special in a path or a file URI.
      fileName: fileName.replace(/[\s"#%*/:<>?\\|]+/g, '-'),
      mediaType: operation.responseMediaType.replace(/;.*/, ''),
    });
  } catch (cause) {
    throw new Error("That file couldn't be downloaded. Check your connection and try again.", {
      cause,
    });
  }
}
