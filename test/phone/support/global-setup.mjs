import { fork } from 'node:child_process';

/** Jest's module system cannot load the server, so it runs in a child process. */
export default async function startServer() {
  const child = fork(new URL('server-main.ts', import.meta.url));
  const { serverUrl, fixtureUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`server-main.ts exited with code ${code}`)));
  });
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  process.env.TEST_FIXTURE_URL = fixtureUrl;
  // The zone that expo-localization's own mock reports. UTC would hide a mix-up with local time.
  process.env.TZ = 'America/New_York';
  // For Jest's workers and Metro. Syntax trees and React elements are short-lived, so a larger young
  // generation saves garbage collections.
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=128`;
  globalThis.serverProcess = child;
}
