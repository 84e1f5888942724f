import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve('apps/phone');

/** Runs Expo CLI in `apps/phone` with no network and no `.env` file, and returns its output. */
export async function runExpo(args, settings = {}) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://api.turnout.example',
      GOOGLE_MAPS_API_KEY: '',
      ...settings,
    },
  });
  return stdout;
}
