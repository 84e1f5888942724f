import type { ApiClient } from '@turnout/domain/api/client.ts';
import type { SessionServices } from '../session/services.ts';

export interface CommandContext {
  /** Adds the entry's `Idempotency-Key` to each request, so a command makes exactly one write. */
  api: ApiClient;
  queryClient: SessionServices['queryClient'];
  session: SessionServices;
}

/** One kind of change that can be queued. `Payload` must survive `JSON.stringify`. */
export interface Command<Payload = unknown> {
  /** Stored on devices with the payload, so later releases must keep reading both. */
  type: string;
  /** Names the change in the list of unsent changes, in users' words. */
  describe(payload: Payload): string;
  /** The resource that this changes, such as `event:{id}`. Changes to one subject stay in order. */
  getSubject(payload: Payload): string;
  /** Other subjects whose earlier changes must succeed first. */
  getDependencies?(payload: Payload): string[];
  /** When set, a new entry replaces the unsent entries of the same type and subject. */
  isCollapsible?: boolean;
  /** When set, discarding the entry also discards the later entries that need its subject. */
  createsSubject?: boolean;
  /** When true, it is sent in a lane of its own, and holds up only the changes that depend on it. */
  isUpload?(payload: Payload): boolean;
  /** Sends the request and puts the response in the query cache. The entry is removed afterwards. */
  send(ctx: CommandContext, payload: Payload): Promise<void>;
  /** Releases what the payload refers to, such as a file, once the entry is sent or discarded. */
  cleanUp?(session: SessionServices, payload: Payload): Promise<void>;
}
