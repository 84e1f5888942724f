import { contract, type EndpointName, type InputOf } from '@turnout/domain/api/contract.ts';
import { buildPath, type UntypedInput } from '@turnout/domain/api/request.ts';
import type { SessionServices } from './session/services.ts';

type FileEndpointName = {
  [Name in EndpointName]: (typeof contract)[Name] extends { responseMediaType: string }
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
  const endpoint = contract[name];
  try {
    await platform.files.saveDownload({
      url: platform.serverUrl + buildPath(endpoint, input as UntypedInput),
      headers: { authorization: `Bearer ${token}` },
      // `fileName` can hold users' text, and these characters are special in a path or a file URI.
      fileName: fileName.replace(/[\s"#%*/:<>?\\|]+/g, '-'),
      mediaType: endpoint.responseMediaType.replace(/;.*/, ''),
    });
  } catch (cause) {
    throw new Error("That file couldn't be downloaded. Check your connection and try again.", {
      cause,
    });
  }
}
