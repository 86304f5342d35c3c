import { findProgram } from './programs';

export const HOW_TO_GET_A_BROWSER =
  'Install Chromium or Chrome (on Debian: sudo apt-get install chromium), or set CHROME_PATH to one.';

export function findBrowser(): string | undefined {
  return (
    process.env.CHROME_PATH ??
    findProgram(
      [
        'chromium',
        'google-chrome',
        'chromium-browser',
        'Google Chrome',
        'Chromium',
      ],
      [
        '/Applications/Google Chrome.app/Contents/MacOS',
        '/Applications/Chromium.app/Contents/MacOS',
      ],
    )
  );
}

/** Playwright's launch options for the machine's own browser, which can then reach this machine only. */
export function browserLaunchOptions() {
  const executablePath = findBrowser();
  if (!executablePath)
    throw new Error(`No browser found. ${HOW_TO_GET_A_BROWSER}`);
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
