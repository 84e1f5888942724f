import pg from 'pg';

const SIGNAL_CHANNEL = 'turnout_signals';
const PRESENCE_CHANNEL = 'turnout_presence';
const APPLICATION_NAME = 'turnout-bus';
const PEER_CHECK_INTERVAL_MS = 2_000;
const QUERY_TIMEOUT_MS = 10_000;
/** PostgreSQL ends the connection of a frozen or unreachable process after this long. */
const IDLE_SESSION_TIMEOUT_MS = 30_000;

interface BusConnectionListeners {
  /** Receives the payloads of other processes. */
  onPayload: (payload: string) => void;
  /** Another process's connection ended without `close`, so it may have had payloads left to send. */
  onPeerLost: () => void;
  /** Called at most once, and never after `close`. */
  onDisconnect: (error: unknown) => void;
}

export interface BusConnection {
  /** Each payload must be under 8,000 bytes. A failure also calls `onDisconnect`. */
  sendPayloads: (payloads: string[]) => Promise<void>;
  close: () => Promise<void>;
}

/** Opens the one connection on which a process both listens and notifies. */
export async function openBusConnection(
  databaseUrl: string,
  { onPayload, onPeerLost, onDisconnect }: BusConnectionListeners,
): Promise<BusConnection> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Each query is written at once, even while an earlier one is in flight.
    pipeline: true,
  });
  /** A connection is identified by the pid of its PostgreSQL backend. */
  const peerPids = new Set<number>();
  let ownPid: number | undefined;
  let peerCheckTimer: NodeJS.Timeout | undefined;
  let isOpen = false;

  async function selectPids(text: string, values?: unknown[]): Promise<number[]> {
    const { rows } = await client.query<{ pid: number }>(text, values);
    return rows.map((row) => row.pid);
  }

  async function notifyChannel(channel: string, payloads: string[]): Promise<void> {
    const text = 'select pg_notify($1, unnest($2::text[]))';
    await client.query({ name: 'notify', text, values: [channel, payloads] });
  }

  function listLivePids(): Promise<number[]> {
    return selectPids(
      'select pid from pg_stat_activity where datname = current_database() and application_name = $1',
      [APPLICATION_NAME],
    );
  }

  /** Its query also shows that this connection is alive. */
  async function checkPeers(): Promise<void> {
    const expectedPids = [...peerPids];
    const livePids = await listLivePids();
    const lostPids = expectedPids.filter((pid) => peerPids.has(pid) && !livePids.includes(pid));
    for (const pid of lostPids) peerPids.delete(pid);
    if (lostPids.length > 0) onPeerLost();
  }

  function endConnection(): Promise<void> {
    isOpen = false;
    clearInterval(peerCheckTimer);
    return client.end();
  }

  function handleFailure(error: unknown): void {
    if (!isOpen) return;
    void endConnection();
    onDisconnect(error);
  }

  async function startListening(): Promise<void> {
    await client.connect();
    [ownPid] = await selectPids('select pg_backend_pid() as pid');
    await client.query(`
      set application_name = '${APPLICATION_NAME}';
      set idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS};
      listen ${SIGNAL_CHANNEL};
      listen ${PRESENCE_CHANNEL}`);
    for (const pid of await listLivePids()) peerPids.add(pid);
    await notifyChannel(PRESENCE_CHANNEL, ['joined']);
    isOpen = true;
    peerCheckTimer = setInterval(
      () => void checkPeers().catch(handleFailure),
      PEER_CHECK_INTERVAL_MS,
    );
  }

  client.on('error', handleFailure);
  client.on('notification', ({ processId, channel, payload = '' }) => {
    if (processId === ownPid) return;
    if (channel === SIGNAL_CHANNEL) onPayload(payload);
    else if (payload === 'joined') peerPids.add(processId);
    else peerPids.delete(processId);
  });
  await startListening().catch(async (error: unknown) => {
    await endConnection();
    throw error;
  });

  return {
    sendPayloads: (payloads) =>
      notifyChannel(SIGNAL_CHANNEL, payloads).catch((error: unknown) => {
        handleFailure(error);
        throw error;
      }),
    close: () => {
      isOpen = false;
      return notifyChannel(PRESENCE_CHANNEL, ['left']).finally(endConnection);
    },
  };
}
