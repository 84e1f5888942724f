import { CONTROL_PATHS, type DevState, type Message } from './control-contract.ts';

export function fetchDevState(): Promise<DevState> {
  return fetchJson(CONTROL_PATHS.state);
}

/** Newest first. */
export function fetchMessages(): Promise<Message[]> {
  return fetchJson(CONTROL_PATHS.messages);
}

/** Resolves once the server has run the work that became due. */
export function advanceServerClock(durationMs: number): Promise<DevState> {
  return fetchJson(CONTROL_PATHS.clock, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ durationMs }),
  });
}

async function fetchJson<Body>(path: string, init?: RequestInit): Promise<Body> {
  const response = await fetch(path, init);
  if (!response.ok)
    throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Body;
}
