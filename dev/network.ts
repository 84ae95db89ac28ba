import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export function findLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  const address =
    process.env.LAN_ADDRESS ??
    interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) {
    throw new Error(
      'This machine has no network address for --lan. Join a network, or set LAN_ADDRESS.',
    );
  }
  return address;
}

/** Expo would otherwise prompt for another port, which share links would not point to. */
export async function assertAppPortIsFree(port: string): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(Number(port), '127.0.0.1'), 'listening');
  } catch (error) {
    const isInUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    const cause = isInUse ? 'is already in use' : 'cannot be used';
    throw new Error(`Port ${port} ${cause}. Set APP_PORT to a free port.`, { cause: error });
  }
  await once(probe.close(), 'close');
}
