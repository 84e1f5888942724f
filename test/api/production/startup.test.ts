import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { parseSettings } from '@turnout/server/core/settings.ts';
import { expect, test } from 'vitest';
import { getDatabaseUrl } from '../../../dev/support/databases.ts';
import { createLocalEnvironment } from '../../../dev/support/local-environment.ts';

const SERVER_ENTRY = path.resolve(import.meta.dirname, '../../../apps/server/src/main.ts');

const environment = createLocalEnvironment({
  databaseUrl: getDatabaseUrl('turnout_missing'),
  smtpUrl: 'smtp://127.0.0.1',
  photoDirectory: path.join(import.meta.filename, 'below-a-file'),
  port: 0,
});

test('every missing setting is named, and the secret has no default', () => {
  expect(() => parseSettings({})).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*JWT_SECRET.*SMTP_URL.*MAIL_FROM.*PHOTO_DIR.*OPERATOR_EMAIL/s,
  );
});

test.each([
  ['JWT_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'turnout.example'],
  ['PUBLIC_URL', 'https://club.example/turnout'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (variable, value) => {
  expect(() => parseSettings({ ...environment, [variable]: value })).toThrow(`${variable}: `);
});

test.each([
  ['PUBLIC_URL', 'turnout.example', 'must be a URL such as https://'],
  ['SMTP_URL', 'mail.example:587', 'must be a URL such as smtp://'],
  ['SMTP_URL', '', 'is required'],
])('%s set to "%s" is refused with "%s"', (name, value, message) => {
  expect(() => parseSettings({ ...environment, [name]: value })).toThrow(`${name}: ${message}`);
});

test('an empty optional setting counts as unset', () => {
  expect(parseSettings({ ...environment, MAP_STYLE_URL: '' }).mapStyleUrl).toBeUndefined();
});

test('the server names each unusable resource and exits, with no stack trace', async () => {
  const options = { env: { ...process.env, ...environment } };

  const failure = await promisify(execFile)(process.execPath, [SERVER_ENTRY], options).catch(
    (error) => error,
  );

  expect(failure.code).toBe(1);
  expect(failure.stderr.trim().split('\n')).toEqual([
    'Invalid settings:',
    expect.stringMatching(/DATABASE_URL: .*turnout_missing/),
    expect.stringContaining('PHOTO_DIR: ENOTDIR'),
  ]);
});
