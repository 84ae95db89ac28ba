import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
