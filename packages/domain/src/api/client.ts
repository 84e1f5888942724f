import type { EndpointName, InputOf, ResponseOf } from './contract.ts';
import { operations } from './operations.ts';
import { sendRequest, type Connection, type RequestOptions, type UntypedInput } from './request.ts';

/** The input argument is optional when the endpoint requires no part of it. */
type ApiMethod<Name extends EndpointName> =
  object extends InputOf<Name>
    ? (input?: InputOf<Name>, options?: RequestOptions) => Promise<ResponseOf<Name>>
    : (input: InputOf<Name>, options?: RequestOptions) => Promise<ResponseOf<Name>>;

/** One method for each endpoint. Each rejects with `ApiError` or `NetworkError`. */
export type ApiClient = { [Name in EndpointName]: ApiMethod<Name> };

export function createApiClient(
  connection: Connection,
  defaultOptions: RequestOptions = {},
): ApiClient {
  const methods = Object.entries(operations).map(([name, operation]) => [
    name,
    (input: UntypedInput = {}, options: RequestOptions = {}): Promise<unknown> =>
      sendRequest(connection, operation, input, { ...defaultOptions, ...options }),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
