import { z } from 'zod';

/** One HTTP operation. Validation, response filtering, OpenAPI and the client all derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`, with `{name}` for each key of `params`. */
  path: string;
  summary: string;
  /** An endpoint requires a session token unless this is set. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON, unless it is `binaryBodySchema`. */
  body?: z.ZodType;
  /** Overrides the default limit on the size of the request body. */
  maxBodyBytes?: number;
  response: z.ZodType;
  /** Set it together with `binaryResponseSchema`. An error is still JSON. */
  responseMediaType?: string;
}

export type EndpointGroup = Record<string, Endpoint>;

type InputPart = 'params' | 'query' | 'body';

/** What a caller passes. `query` can be omitted. */
export type RequestInput<E extends Endpoint> = {
  [Part in Extract<keyof E, 'params' | 'body'>]: z.input<E[Part]>;
} & { [Part in Extract<keyof E, 'query'>]?: z.input<E[Part]> };

/** What a handler receives after validation. */
export type ParsedInput<E extends Endpoint> = {
  [Part in Extract<keyof E, InputPart>]: z.output<E[Part]>;
};

export type ResponseBody<E extends Endpoint> = z.output<E['response']>;

/** `{}` instead of status 204, so that a captive portal's empty reply is never taken for ours. */
export const emptyResponseSchema = z.object({});

/** A file of any content type. The caller passes its bytes, and the handler reads it in chunks. */
export const binaryBodySchema: z.ZodType<AsyncIterable<Uint8Array>, BinaryBody> = z
  .any()
  .meta({ type: 'string', format: 'binary' });
export type BinaryBody = Uint8Array<ArrayBuffer> | Blob;

export const binaryResponseSchema: z.ZodType<Uint8Array> = z
  .any()
  .meta({ type: 'string', format: 'binary' });

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** The part of an endpoint that a client needs in order to call it. */
export interface Operation extends Pick<Endpoint, 'method' | 'path' | 'responseMediaType'> {
  hasBinaryBody?: true;
}

export function toOperation({ method, path, body, responseMediaType }: Endpoint): Operation {
  return {
    method,
    path,
    responseMediaType,
    ...(body === binaryBodySchema && { hasBinaryBody: true }),
  };
}
