import { setTimeout as sleep } from 'node:timers/promises';

const OUTAGE_DURATION_MS = 1_000;
const AFFECTED_WRITE_FRACTION = 0.25;

// `inject` runs while the devices are making changes, and `repair` once they have made them all.

export const SERVER_FAULTS = [
  {
    name: 'a server is killed',
    inject: (cluster) => cluster.killProcess(),
    repair: (cluster) => cluster.startProcess(),
  },
  { name: 'database connections are cut', inject: (cluster) => cluster.cutConnections() },
  { name: 'the listeners are cut', inject: (cluster) => cluster.cutConnections('turnout-bus') },
  { name: 'the database is down', inject: causeDatabaseOutage },
];

export const OTHER_FAULTS = [
  {
    name: 'replies are dropped',
    inject: (_cluster, network) => (network.dropFraction = AFFECTED_WRITE_FRACTION),
    repair: (_cluster, network) => (network.dropFraction = 0),
  },
  {
    name: 'SMTP is down',
    inject: (cluster) => cluster.setSmtpAvailable(false),
    repair: (cluster) => cluster.setSmtpAvailable(true),
  },
  {
    name: 'failed requests arrive late',
    inject: (_cluster, network) => (network.delayFraction = AFFECTED_WRITE_FRACTION),
    repair: (_cluster, network) => (network.delayFraction = 0),
  },
  {
    name: 'the apps are killed',
    inject: (_cluster, _network, members) => members.forEach((member) => member.scheduleRestart()),
  },
  {
    name: "photos can't be written",
    inject: (cluster) => cluster.setPhotosWritable(false),
    repair: (cluster) => cluster.setPhotosWritable(true),
  },
];

export async function causeDatabaseOutage(cluster) {
  await cluster.setConnectionsAllowed(false);
  await cluster.cutConnections();
  await sleep(OUTAGE_DURATION_MS);
  await cluster.setConnectionsAllowed(true);
}
