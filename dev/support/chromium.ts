import which from 'which';

/** The headless shell comes first: it has no browser UI to start, which halves a test's CPU time. */
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Playwright launch options for the Chromium at `CHROMIUM_PATH`, or else the one on PATH. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    // The map needs WebGL, which a machine with no GPU gets from SwiftShader.
    args: ['--disable-background-networking', '--enable-unsafe-swiftshader'],
  };
}
