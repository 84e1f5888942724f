// The entry point of `npm run dev`. docs/development.md describes what it starts.
import { once } from 'node:events';
import { parseOptions } from './runner/options.ts';
import { startServices } from './runner/start-services.ts';
import { StartupError } from './runner/startup-error.ts';

// The handlers stay installed, because Ctrl-C arrives twice: from the terminal and through npm.
const shutdown = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdown.abort());
}
const shutdownRequested = once(shutdown.signal, 'abort');

try {
  await using cleanup = new AsyncDisposableStack();
  const options = parseOptions(process.argv.slice(2));
  const { failure } = await startServices(options, { cleanup, signal: shutdown.signal });
  await Promise.race([shutdownRequested, failure]);
} catch (error) {
  // A shutdown ends the child processes, which fails whatever step was waiting for them.
  if (!shutdown.signal.aborted) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
}
