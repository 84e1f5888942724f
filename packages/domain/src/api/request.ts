import type { Coordinates } from '../geo/coordinates.ts';
import type { BinaryBody, Operation } from './endpoint.ts';
import { ApiError, createInternalError, NetworkError } from './errors.ts';
import { operations } from './operations.ts';
import { API_PREFIX, IDEMPOTENCY_KEY_HEADER, POSITION_HEADER, toAuthHeaders } from './protocol.ts';

const READ_TIMEOUT_MS = 8_000;
const WRITE_TIMEOUT_MS = 30_000;

export interface Connection {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: string;
  getPosition?: () => Coordinates | null;
  /** Called after each request, with null on success. */
  onSettled?: (error: ApiError | NetworkError | null) => void;
}

export interface RequestOptions {
  idempotencyKey?: string;
  timeoutMs?: number;
}

export interface UntypedInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export async function sendRequest(
  connection: Connection,
  operation: Operation,
  input: UntypedInput,
  options: RequestOptions,
): Promise<unknown> {
  const url = connection.serverUrl + buildPath(operation, input);
  const controller = new AbortController();
  const defaultTimeoutMs = operation.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), options.timeoutMs ?? defaultTimeoutMs);
  // A browser's `fetch` throws when it is called as a method of another object.
  const { fetch } = connection;
  try {
    const content = encodeBody(operation, input);
    const response = await fetch(url, {
      method: operation.method,
      headers: buildHeaders(connection, content?.mediaType, options),
      body: content?.body,
      signal: controller.signal,
    });
    const body = await readResponse(operation, response).catch(async (error: unknown) => {
      if (error instanceof ApiError || response.status < 500) throw error;
      // A proxy's error page means offline only if the health check fails too.
      const healthUrl = connection.serverUrl + buildPath(operations.getHealth, {});
      await readResponse(
        operations.getHealth,
        await fetch(healthUrl, { signal: controller.signal }),
      );
      throw createInternalError();
    });
    connection.onSettled?.(null);
    return body;
  } catch (cause) {
    const reason = controller.signal.aborted ? 'timeout' : 'unreachable';
    const error = cause instanceof ApiError ? cause : new NetworkError(reason, cause);
    connection.onSettled?.(error);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export function buildPath(operation: Operation, { params = {}, query = {} }: UntypedInput): string {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.append(name, String(value));
  }
  const queryString = search.toString();
  return API_PREFIX + path + (queryString === '' ? '' : `?${queryString}`);
}

function encodeBody(
  operation: Operation,
  { body }: UntypedInput,
): { mediaType: string; body: BinaryBody | string } | undefined {
  if (body === undefined) return undefined;
  return operation.hasBinaryBody
    ? { mediaType: 'application/octet-stream', body: body as BinaryBody }
    : { mediaType: 'application/json', body: JSON.stringify(body) };
}

function buildHeaders(
  connection: Connection,
  mediaType: string | undefined,
  options: RequestOptions,
): Record<string, string> {
  const headers: Record<string, string> = connection.token ? toAuthHeaders(connection.token) : {};
  const position = connection.getPosition?.();
  if (position) headers[POSITION_HEADER] = `${position.lat},${position.lon}`;
  if (options.idempotencyKey) headers[IDEMPOTENCY_KEY_HEADER] = options.idempotencyKey;
  if (mediaType) headers['content-type'] = mediaType;
  return headers;
}

/** A body that fails to parse came from a proxy or captive portal, and counts as no response. */
async function readResponse(
  { responseMediaType }: Operation,
  response: Response,
): Promise<unknown> {
  if (
    response.ok &&
    responseMediaType &&
    response.headers.get('content-type') === responseMediaType
  ) {
    return new Uint8Array(await response.arrayBuffer());
  }
  const body: unknown = await response.json();
  if (response.ok) return body;
  if (!isErrorBody(body)) throw new Error(`Status ${response.status} has no error code`);
  throw new ApiError(body.code, body.message, body.fields);
}

function isErrorBody(body: unknown): body is Pick<ApiError, 'code' | 'message' | 'fields'> {
  if (typeof body !== 'object' || body === null) return false;
  return (
    'code' in body &&
    typeof body.code === 'string' &&
    'message' in body &&
    typeof body.message === 'string'
  );
}
